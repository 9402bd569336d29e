import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back calls `onBack`. The handler enabled last wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Sends Android's Back to `onBack` while the screen is on top, and disables iOS's back swipe. */
export function useBackOverride(
  onBack: () => void,
  isSwipeEnabled = false,
): void {
  const navigation = useNavigation();
  useBackButton(useIsFocused(), onBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: isSwipeEnabled });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isSwipeEnabled, navigation]);
}
