// Stands in for expo-localization where there is no device.
export const getLocales = () => [{ languageTag: 'en-GB' }];
export const getCalendars = () => [{ uses24hourClock: true }];
