import { sheet, SheetPage, Tag, Touchable, Txt, VirtualList } from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { GUTTER, space } from '@/theme';
import { ancestorsOf, type Id } from '@/tree';
import { StyleSheet } from 'react-native';

interface Props {
  focusId: Id;
  color: string;
  onFocus: (id: Id) => void;
}

/** Every task above the focused one, nearest first. */
export function AncestorsPage({ focusId, color, onFocus }: Props) {
  const ancestors = useTaskState(({ tree }) => {
    const node = tree.tasks.get(focusId);
    return (node ? ancestorsOf(node) : []).map(({ task }) => task).reverse();
  });
  return (
    <SheetPage title={t('outline.ancestors.title')} tall>
      <VirtualList
        data={ancestors}
        renderItem={({ item, index }) => (
          <Touchable
            testID="ancestor"
            label={`${t('common.row.levelTag', { level: ancestors.length - index })} ${item.title}`}
            onPress={() => {
              sheet.close();
              onFocus(item.id);
            }}
            style={styles.row}
          >
            <Tag text={t('common.row.levelTag', { level: ancestors.length - index })} color={color} />
            <Txt style={styles.title}>{item.title}</Txt>
          </Touchable>
        )}
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
  },
  title: { flex: 1, textAlign: 'left' },
});
