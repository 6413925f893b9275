export { HINTS_SHOWN } from './components/GestureHint';
export { ListScreen, type ListParams } from './screens/ListScreen';
export { HIDE_DONE } from './view/hideDone';
