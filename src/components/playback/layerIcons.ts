export const AMBIENCE_ICONS = {
  none: 'rainy-outline',
  rain: 'rainy-outline',
  ocean: 'boat-outline',
  stream: 'water-outline',
  wind: 'leaf-outline',
  crickets: 'moon-outline',
  chimes: 'notifications-outline',
} as const;

export const BINAURAL_ICONS = {
  none: 'close',
  focus: 'bulb-outline',
  relax: 'leaf-outline',
  deepSleep: 'moon-outline',
} as const;
