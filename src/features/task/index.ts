export { moveBranch, showRefusal, toggleTask } from './actions';
export * from './components/TaskCards';
export * from './components/TaskSheet';
export * from './components/TaskCardsScreen';
export * from './useSheetText';
