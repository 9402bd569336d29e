export { SoundscapeShelf } from './soundscapes/SoundscapeShelf';
export { SoundsScreen } from './SoundsScreen';
