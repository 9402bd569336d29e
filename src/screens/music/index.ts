export { MusicSettingsGroup } from './MusicSettingsGroup';
export { NotchedMusicScreen } from './NotchedMusicScreen';
