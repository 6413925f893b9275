export { HINTS_SHOWN } from './components/GestureHint';
export * from './screens/ListScreen';
