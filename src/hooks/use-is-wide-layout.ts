import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_WIDE_WIDTH = 768;

export function useIsWideLayout(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width >= MIN_WIDE_WIDTH || width > height;
}
