export * from './components/CompletedCard';
export * from './screens/CompletedScreen';
