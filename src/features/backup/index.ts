export * from './components/ExportRow';
export * from './components/ImportRow';
export * from './fileExchange';
