export * from './components/ScheduleFields';
