export * from './colors';
export * from './fonts';
export * from './ThemeProvider';
export * from './tokens';
