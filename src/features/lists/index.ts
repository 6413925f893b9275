export * from './components/ListSheet';
export * from './screens/HomeScreen';
