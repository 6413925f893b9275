export { moveBranch, showRefusal, toggleTask } from './actions';
export * from './components/TaskCards';
export * from './components/TaskSheet';
export * from './components/TaskCardsScreen';
export { useRevealTask } from './useRevealTask';
export * from './useSheetText';
