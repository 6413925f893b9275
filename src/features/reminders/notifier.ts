import type { Id } from '@/tree';

/** `undetermined` means that the system will still show its prompt. */
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  readonly title: string;
  readonly body: string;
}

/** Local notifications. Nothing here touches the network. */
export interface Notifier {
  /** Resolves to the notification's id. Replaces any pending one for the task; `date` must be ahead. */
  schedule(taskId: Id, date: Date, text: NotificationText): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** What the system believes is pending, which may be out of date. */
  pending(): Promise<{ taskId: Id; notificationId: string }[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Where permission can change while the app stays in front. */
  onPermissionChange?(listener: () => void): () => void;
  /** Also reports, once, the tap that started the app. */
  onTap(listener: (taskId: Id) => void): () => void;
  /** Takes the user to where notifications are allowed. */
  openSettings(): void;
  /** Where the system delays alarms unless the user allows exact ones. */
  openAlarmSettings?(): void;
  /** Notifications stop when the app closes. */
  readonly onlyWhileOpen?: boolean;
}
