export { copyAsText } from './copyAsText';
export { PasteScreen, type PasteParams } from './screens/PasteScreen';
