import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Turns off iOS's swipe back while the component is mounted, so that a horizontal drag cannot move the screen. */
export function useDisabledBackSwipe(): void {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
}
