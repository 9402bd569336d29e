export { IntakeAdviceScreen } from './IntakeAdviceScreen';
export { IntakeScreen } from './IntakeScreen';
export { WelcomeScreen } from './WelcomeScreen';
