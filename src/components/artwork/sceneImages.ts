import type { ImageSourcePropType } from 'react-native';
import type { ArtworkSubject } from '../../theme/artwork';

export type CropName = 'square' | 'banner' | 'fullScreen';

// Each image is a module, so the launch evaluates only the subjects that it shows.
const IMAGE_LOADERS: Record<
  ArtworkSubject,
  () => Record<CropName, ImageSourcePropType>
> = {
  attentionShift: () => ({
    square: require('../../assets/scenes/square/attentionShift.webp'),
    banner: require('../../assets/scenes/banner/attentionShift.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/attentionShift.webp'),
  }),
  brown: () => ({
    square: require('../../assets/scenes/square/brown.webp'),
    banner: require('../../assets/scenes/banner/brown.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/brown.webp'),
  }),
  chimes: () => ({
    square: require('../../assets/scenes/square/chimes.webp'),
    banner: require('../../assets/scenes/banner/chimes.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/chimes.webp'),
  }),
  crickets: () => ({
    square: require('../../assets/scenes/square/crickets.webp'),
    banner: require('../../assets/scenes/banner/crickets.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/crickets.webp'),
  }),
  focus: () => ({
    square: require('../../assets/scenes/square/focus.webp'),
    banner: require('../../assets/scenes/banner/focus.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/focus.webp'),
  }),
  habituation: () => ({
    square: require('../../assets/scenes/square/habituation.webp'),
    banner: require('../../assets/scenes/banner/habituation.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/habituation.webp'),
  }),
  help: () => ({
    square: require('../../assets/scenes/square/help.webp'),
    banner: require('../../assets/scenes/banner/help.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/help.webp'),
  }),
  muscleRelaxation: () => ({
    square: require('../../assets/scenes/square/muscleRelaxation.webp'),
    banner: require('../../assets/scenes/banner/muscleRelaxation.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/muscleRelaxation.webp'),
  }),
  music: () => ({
    square: require('../../assets/scenes/square/music.webp'),
    banner: require('../../assets/scenes/banner/music.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/music.webp'),
  }),
  narrowband: () => ({
    square: require('../../assets/scenes/square/narrowband.webp'),
    banner: require('../../assets/scenes/banner/narrowband.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/narrowband.webp'),
  }),
  notched: () => ({
    square: require('../../assets/scenes/square/notched.webp'),
    banner: require('../../assets/scenes/banner/notched.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/notched.webp'),
  }),
  ocean: () => ({
    square: require('../../assets/scenes/square/ocean.webp'),
    banner: require('../../assets/scenes/banner/ocean.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/ocean.webp'),
  }),
  pink: () => ({
    square: require('../../assets/scenes/square/pink.webp'),
    banner: require('../../assets/scenes/banner/pink.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/pink.webp'),
  }),
  rain: () => ({
    square: require('../../assets/scenes/square/rain.webp'),
    banner: require('../../assets/scenes/banner/rain.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/rain.webp'),
  }),
  rainyShore: () => ({
    square: require('../../assets/scenes/square/rainyShore.webp'),
    banner: require('../../assets/scenes/banner/rainyShore.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/rainyShore.webp'),
  }),
  reframing: () => ({
    square: require('../../assets/scenes/square/reframing.webp'),
    banner: require('../../assets/scenes/banner/reframing.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/reframing.webp'),
  }),
  relaxedBreathing: () => ({
    square: require('../../assets/scenes/square/relaxedBreathing.webp'),
    banner: require('../../assets/scenes/banner/relaxedBreathing.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/relaxedBreathing.webp'),
  }),
  riverAtDusk: () => ({
    square: require('../../assets/scenes/square/riverAtDusk.webp'),
    banner: require('../../assets/scenes/banner/riverAtDusk.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/riverAtDusk.webp'),
  }),
  sleepReset: () => ({
    square: require('../../assets/scenes/square/sleepReset.webp'),
    banner: require('../../assets/scenes/banner/sleepReset.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/sleepReset.webp'),
  }),
  stream: () => ({
    square: require('../../assets/scenes/square/stream.webp'),
    banner: require('../../assets/scenes/banner/stream.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/stream.webp'),
  }),
  thoughtRecord: () => ({
    square: require('../../assets/scenes/square/thoughtRecord.webp'),
    banner: require('../../assets/scenes/banner/thoughtRecord.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/thoughtRecord.webp'),
  }),
  white: () => ({
    square: require('../../assets/scenes/square/white.webp'),
    banner: require('../../assets/scenes/banner/white.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/white.webp'),
  }),
  wind: () => ({
    square: require('../../assets/scenes/square/wind.webp'),
    banner: require('../../assets/scenes/banner/wind.webp'),
    fullScreen: require('../../assets/scenes/fullScreen/wind.webp'),
  }),
};

/** Returns one of the files that `npm run scenes` renders. */
export function getSceneImage(
  subject: ArtworkSubject,
  cropName: CropName,
): ImageSourcePropType {
  return IMAGE_LOADERS[subject]()[cropName];
}
