export * from './fileExchange';
