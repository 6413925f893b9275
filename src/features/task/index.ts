export { moveBranch, showRefusal, toggleTask } from './actions';
export {
  type CardItem,
  CountedHeading,
  cardSection,
  type CardFrameProps,
  TaskCards,
} from './components/TaskCards';
export { TaskSheet } from './components/TaskSheet';
export { type TitledList, TaskCardsScreen } from './components/TaskCardsScreen';
export { useRevealTask } from './useRevealTask';
export { useSheetText } from './useSheetText';
