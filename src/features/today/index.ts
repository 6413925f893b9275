export * from './components/TodayCard';
export * from './screens/TodayScreen';
