export { HelpBreathingScreen } from './HelpBreathingScreen';
export { HelpButton } from './HelpButton';
export { HelpScreen } from './HelpScreen';
export { StopHelpSoundButton } from './StopHelpSoundButton';
export { TalkToSomeoneScreen } from './TalkToSomeoneScreen';
