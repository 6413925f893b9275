export * from './Screens';
export * from './Shell';
