import { addDays, dayOf, instantOf, type Day } from '@/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const today = (): Day => dayOf(new Date());

function watchDay(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = () => {
    clearTimeout(timer);
    const midnight = instantOf({ day: addDays(today(), 1), time: '00:00' });
    timer = setTimeout(check, midnight.getTime() - Date.now());
    onChange();
  };
  check();
  // Timers stop while the app is in the background.
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** Follows midnight and returns to the foreground. Call it once a screen, not once a row. */
export const useToday = (): Day => useSyncExternalStore(watchDay, today);
