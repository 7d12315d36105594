import { Image } from 'react-native';

const SIZE = 104;

export function Emblem() {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      aria-hidden
      style={{ width: SIZE, height: SIZE, borderRadius: 24 }}
    />
  );
}
