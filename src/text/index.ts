export { matcherFor, plainText, wordsOf } from './plainText';
