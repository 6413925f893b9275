import { DOCUMENT_VERSION, type SmallRecord } from '@/storage';
import { THEME_CHOICES, type ThemeChoice } from '@/theme';
import * as v from 'valibot';

export const SETTINGS: SmallRecord<{ theme: ThemeChoice; schemaVersion: number }> = {
  key: 'settings',
  schema: v.object({ theme: v.picklist(THEME_CHOICES), schemaVersion: v.number() }),
  initial: { theme: 'system', schemaVersion: DOCUMENT_VERSION },
};
