export * from './screens/SearchScreen';
