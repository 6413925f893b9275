export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { SETTINGS } from './settingsRecord';
