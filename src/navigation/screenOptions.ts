import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  statusBarStyle: 'light',
  statusBarHidden: false,
  // A back swipe from anywhere would compete with the sliders.
  fullScreenGestureEnabled: false,
};

export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
};

/** For screens in the sleep palette, because the system's bars cannot be tinted amber. */
export const HIDDEN_SYSTEM_BAR_OPTIONS: NativeStackNavigationOptions = {
  statusBarHidden: true,
  statusBarAnimation: 'fade',
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
};

export const SLEEP_MODE_OPTIONS: NativeStackNavigationOptions = {
  ...HIDDEN_SYSTEM_BAR_OPTIONS,
  animation: 'fade',
};
