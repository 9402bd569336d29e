export { PaywallScreen } from './PaywallScreen';
export { PremiumSettingsGroup } from './PremiumSettingsGroup';
export { SubscriptionScreen } from './SubscriptionScreen';
