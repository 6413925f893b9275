export * from './screens/PasteScreen';
