export * from './screens/PrivacyScreen';
export * from './screens/SettingsScreen';
export * from './settingsRecord';
