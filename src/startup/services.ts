import type { AdProvider } from '@/features/ads';
import type { FileExchange } from '@/features/backup';
import type { Notifier } from '@/features/reminders';
import type { DataFiles, KeyValueStore } from '@/storage';
import type { SystemLook } from '@/theme';

/** Everything that the app needs from the device it runs on. */
export interface Services {
  readonly files: DataFiles;
  readonly keyValues: KeyValueStore;
  readonly fileExchange: FileExchange;
  readonly notifier: Notifier;
  readonly ads: AdProvider;
  readonly systemLook: SystemLook;
}
