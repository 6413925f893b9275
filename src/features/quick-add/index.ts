export * from './components/QuickAddBar';
