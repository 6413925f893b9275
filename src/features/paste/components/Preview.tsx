import {
  Box,
  Hint,
  ROW_HOLDER,
  rowLook,
  SectionLabel,
  TreeRow,
  useTreeMetrics,
  VirtualList,
} from '@/components';
import { t } from '@/i18n';
import { useToday } from '@/state';
import { GUTTER, useTheme } from '@/theme';
import type { TaskList } from '@/tree';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { previewRows } from '../previewRows';
import type { Outline } from '../reading';

interface Props {
  list: TaskList;
  outline: Outline;
  /** They scroll with the rows, which leaves those room above a keyboard. */
  chips: ReactNode;
}

export function Preview({ list, outline: { lines, levels, reopened, skipped }, chips }: Props) {
  const rows = previewRows(list, lines);
  const setting = { ...useTreeMetrics(), color: useTheme().shade(list.color), today: useToday() };
  return (
    <VirtualList
      role="group"
      aria-label={t('paste.preview')}
      tabIndex={0}
      data={rows}
      ListHeaderComponent={
        <Box style={styles.summary}>
          <SectionLabel
            title={t('paste.preview')}
            note={`${t('common.tasks', { count: lines.length })} · ${t('paste.levels', { count: levels })}`}
          />
          {chips}
          {skipped > 0 && <Hint quiet>{t('paste.skipped', { count: skipped })}</Hint>}
          {reopened > 0 && <Hint quiet>{t('paste.reopened', { count: reopened })}</Hint>}
        </Box>
      }
      renderItem={({ item }) => (
        <Box role={ROW_HOLDER}>
          <TreeRow look={rowLook(item, setting.lastColumn)} setting={setting} />
        </Box>
      )}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: GUTTER } });
