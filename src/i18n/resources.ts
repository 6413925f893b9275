// Each part of the app keeps its strings beside its code. This is the one list of them.
import ads from '@/features/ads/locales/en.json';
import backup from '@/features/backup/locales/en.json';
import completed from '@/features/completed/locales/en.json';
import lists from '@/features/lists/locales/en.json';
import outline from '@/features/outline/locales/en.json';
import paste from '@/features/paste/locales/en.json';
import quickAdd from '@/features/quick-add/locales/en.json';
import reminders from '@/features/reminders/locales/en.json';
import schedule from '@/features/schedule/locales/en.json';
import search from '@/features/search/locales/en.json';
import settings from '@/features/settings/locales/en.json';
import task from '@/features/task/locales/en.json';
import today from '@/features/today/locales/en.json';
import startup from '@/startup/locales/en.json';
import common from './locales/en.json';
import repeat from './locales/repeat.en.json';

export const resources = {
  ads,
  backup,
  common,
  completed,
  lists,
  outline,
  paste,
  quickAdd,
  reminders,
  repeat,
  schedule,
  search,
  settings,
  startup,
  task,
  today,
};
