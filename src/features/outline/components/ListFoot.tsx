import { Icon, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { GUTTER, space, TOUCH_TARGET } from '@/theme';
import { StyleSheet } from 'react-native';
import { setHideDone } from '../view/hideDone';
import type { OutlineView } from '../view/outlineView';
import { useViewState } from '../view/useOutlineView';

/** Says what the rows above do not: that done tasks are hidden, or that the slot is all there is. */
export function ListFoot({ view, color }: { view: OutlineView; color: string }) {
  const store = useTaskStore();
  const count = useViewState(view, (state) => state.hiddenCount);
  const onlySlot = useViewState(view, ({ rows, typing }) => typing && rows.length === 1);
  if (count === 0) {
    return (
      onlySlot && (
        <Txt variant="caption" tone="inkSoft" style={styles.empty}>
          {t('outline.empty.title')}
        </Txt>
      )
    );
  }
  const text = t('outline.hidden', { count });
  return (
    <Touchable
      testID="hidden-done"
      label={`${text}, ${t('outline.show')}`}
      onPress={() => setHideDone(store, view, false)}
      style={styles.foot}
    >
      <Icon name="eye-off-outline" size={16} />
      <Txt variant="caption" tone="inkSoft" style={styles.text}>
        {text}
      </Txt>
      <Txt variant="captionStrong" color={color}>
        {t('outline.show')}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  foot: {
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: GUTTER,
  },
  empty: { textAlign: 'center', paddingTop: space.md },
  text: { flexShrink: 1 },
});
