export type * from './adProvider';
export { AD_STATE } from './adRules';
export * from './components/AdFreeRow';
export { AdsProvider } from './components/AdsProvider';
