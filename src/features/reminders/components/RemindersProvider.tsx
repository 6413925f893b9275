import { useTaskStore } from '@/state';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Notifier } from '../notifier';
import { createReminderScheduler, type ReminderScheduler } from '../scheduler';

const SchedulerContext = createContext<ReminderScheduler | null>(null);

export function useReminders(): ReminderScheduler {
  const scheduler = use(SchedulerContext);
  if (!scheduler) throw new Error('Reminders can only be read inside a RemindersProvider.');
  return scheduler;
}

export function RemindersProvider({ notifier, children }: { notifier: Notifier; children: ReactNode }) {
  const store = useTaskStore();
  const [scheduler] = useState(() => createReminderScheduler(store, notifier));

  useEffect(() => {
    const stop = scheduler.start();
    const appState = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' ? scheduler.refresh() : scheduler.flush()),
    );
    return () => {
      stop();
      appState.remove();
    };
  }, [scheduler]);

  return <SchedulerContext value={scheduler}>{children}</SchedulerContext>;
}
