export type * from './adProvider';
export { AD_STATE } from './adRules';
export { AdFreeRow } from './components/AdFreeRow';
export { AdsProvider } from './components/AdsProvider';
