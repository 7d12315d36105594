import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useDependencies } from './use-app';

/** Makes Android's back button call `onBack` instead of leaving the focused screen. */
export function useBackButton(onBack: () => void): void {
  const hasBackButton = useDependencies().platform === 'android';
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (hasBackButton && isFocused) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
      return () => subscription.remove();
    }
  }, [hasBackButton, isFocused]);
}
