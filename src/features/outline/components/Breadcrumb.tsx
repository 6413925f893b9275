import { Icon, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { TOUCH_TARGET } from '@/theme';
import type { Id, Task } from '@/tree';
import { StyleSheet, View } from 'react-native';

const NAMED_ANCESTORS = 2;

interface Props {
  listName: string;
  focusId: Id;
  color: string;
  onFocus: (id: Id | null) => void;
}

/** The way back up from a focused task: the list, the nearest ancestors, and "…" for the one above those. */
export function Breadcrumb({ listName, focusId, color, onFocus }: Props) {
  const ancestors = useTaskState(({ tree }) => {
    const nearest: Task[] = [];
    let node = tree.tasks.get(focusId)?.parent;
    for (; node && nearest.length <= NAMED_ANCESTORS; node = node.parent) nearest.unshift(node.task);
    return nearest;
  });
  const crumbs = [{ id: null, title: listName }, ...ancestors];

  return (
    <View style={styles.trail}>
      {crumbs.map(({ id, title }, index) => (
        <Touchable
          key={index}
          testID="crumb"
          label={t('outline.leaveFocusTo', { title })}
          onPress={() => onFocus(id)}
          style={styles.crumb}
        >
          <Txt
            variant="caption"
            tone="inkSoft"
            color={index === ancestors.length ? color : undefined}
            numberOfLines={1}
            style={styles.title}
          >
            {index === 1 && ancestors.length > NAMED_ANCESTORS ? '…' : title}
          </Txt>
          {index < ancestors.length && <Icon name="chevron-forward" size={12} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', gap: 4, marginTop: -14, marginBottom: -10 },
  crumb: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: 4,
  },
  title: { flexShrink: 1, textAlign: 'left' },
});
