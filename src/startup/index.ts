export type * from './services';
export * from './Sprigline';
