export { NotchedMusicScreen } from './NotchedMusicScreen';
