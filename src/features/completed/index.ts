export { CompletedCard } from './components/CompletedCard';
export { CompletedScreen } from './screens/CompletedScreen';
