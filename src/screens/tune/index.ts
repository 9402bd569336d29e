export { GuidedMatchScreen } from './guidedMatch/GuidedMatchScreen';
export { TuneScreen } from './TuneScreen';
