import { rowLook, TreeRow, useTreeMetrics, VirtualList } from '@/components';
import { t } from '@/i18n';
import { useToday } from '@/state';
import { useTheme } from '@/theme';
import type { OutlineLine, TaskList } from '@/tree';
import { memo, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { previewRows } from '../previewRows';

export const Preview = memo(function Preview({
  list,
  lines,
}: {
  list: TaskList;
  lines: readonly OutlineLine[];
}) {
  const rows = useMemo(() => previewRows(list, lines), [list, lines]);
  const setting = { ...useTreeMetrics(), color: useTheme().shade(list.color), today: useToday() };
  return (
    <VirtualList
      role="list"
      aria-label={t('paste.preview')}
      tabIndex={0}
      data={rows}
      renderItem={({ item, index }) => (
        <TreeRow look={rowLook(item, rows[index + 1], setting.lastColumn)} setting={setting} />
      )}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});
