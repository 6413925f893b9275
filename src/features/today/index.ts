export { TodayCard } from './components/TodayCard';
export { TodayScreen } from './screens/TodayScreen';
