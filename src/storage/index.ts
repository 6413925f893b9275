export * from './documentFile';
export * from './format';
export * from './interfaces';
export * from './mend';
export * from './smallRecord';
export * from './storedDocument';
