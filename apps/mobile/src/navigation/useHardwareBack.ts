import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack` in place of leaving the screen, unless it is null. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isActive = useIsFocused() && onBack !== null;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
