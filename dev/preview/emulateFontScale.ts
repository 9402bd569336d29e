import { Dimensions } from 'react-native';

/** Reports a phone's text size setting. The web renderer always reports 1. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
