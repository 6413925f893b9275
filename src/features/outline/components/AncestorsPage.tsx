import { sheet, SheetPage, Tag, Touchable, Txt, VirtualList } from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { GUTTER, space } from '@/theme';
import { ancestorsOf, type Id, type Task } from '@/tree';
import { StyleSheet } from 'react-native';

const MOST_WITHOUT_A_LIST = 12;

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
  const renderItem = ({ item, index }: { item: Task; index: number }) => (
    <Touchable
      key={index}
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
  );
  const tall = ancestors.length > MOST_WITHOUT_A_LIST;
  return (
    <SheetPage title={t('outline.ancestors.title')} tall={tall}>
      {tall ? (
        <VirtualList data={ancestors} renderItem={renderItem} style={styles.list} />
      ) : (
        ancestors.map((item, index) => renderItem({ item, index }))
      )}
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
  },
  list: { marginHorizontal: GUTTER },
  title: { flex: 1, textAlign: 'left' },
});
