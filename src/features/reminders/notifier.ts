import type { Id } from '@/tree';

/** `undetermined` means that the system will still show its prompt. */
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  readonly title: string;
  readonly body: string;
}

export interface PendingNotification {
  readonly notificationId: string;
  readonly taskId: Id;
  /** Null if it is named after its task alone, as those that version 1.0 left pending are. */
  readonly date: Date | null;
}

/** Android holds an alarm back, by an hour or more, unless the user allows exact ones. */
export interface ExactAlarms {
  allowed(): boolean;
  /** Says why they are needed, and offers `openSettings`. */
  ask(): void;
  openSettings(): void;
}

/** Local notifications. Nothing here touches the network. */
export interface Notifier {
  /** Resolves to the notification's id. Replaces any for the same task and `date`, which must be ahead. */
  schedule(taskId: Id, date: Date, text: NotificationText): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** What the system believes is pending, which may be out of date. */
  pending(): Promise<PendingNotification[]>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Where permission can change while the app stays in front. */
  onPermissionChange?(listener: () => void): () => void;
  /** Also reports, once, the tap that started the app. */
  onTap(listener: (taskId: Id) => void): () => void;
  /** Takes the user to where notifications are allowed. */
  openSettings(): void;
  /** Absent where alarms are always on time. */
  readonly exactAlarms?: ExactAlarms;
  /** Notifications stop when the app closes. */
  readonly onlyWhileOpen?: boolean;
}
