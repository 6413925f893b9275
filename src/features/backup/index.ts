export { ExportRow } from './components/ExportRow';
export { ImportRow } from './components/ImportRow';
export { SetAsideFiles } from './components/SetAsideFiles';
export { FileExchangeContext, useFileExchange, type FileExchange } from './fileExchange';
export { describeMend, explainFailure } from './phrases';
