import { Image } from 'expo-image';

const SIZE = 80;

export function Emblem() {
  return (
    <Image
      source={require('../../../assets/icon.png')}
      alt=""
      style={{ width: SIZE, height: SIZE, borderRadius: 18 }}
    />
  );
}
