import type { Bytes } from '@/storage';
import { createContext, use } from 'react';

export interface PickedFile {
  /** In bytes, known before anything is read. */
  readonly size: number;
  bytes(): Promise<Uint8Array>;
  /** Removes the copy that the picker made for the app, if it made one. */
  discard?(): void;
}

/** Hands files to the user and takes files from them. */
export interface FileExchange {
  /** Resolves when the share sheet closes, whether or not the user kept the file. */
  share(name: string, content: Bytes): Promise<void>;
  /** Null when the user cancels. An older browser does not report that, and never resolves. */
  pick(): Promise<PickedFile | null>;
}

export const FileExchangeContext = createContext<FileExchange | null>(null);

export function useFileExchange(): FileExchange {
  const exchange = use(FileExchangeContext);
  if (!exchange) throw new Error('Files can only be exchanged inside a FileExchangeContext.');
  return exchange;
}
