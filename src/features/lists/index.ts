export { ListSheet } from './components/ListSheet';
export { HomeNotice, HomeScreen } from './screens/HomeScreen';
