import { Box, GlyphButton, Txt } from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';
import { isRefusal, nudgeSlot } from '@/tree';
import { StyleSheet } from 'react-native';
import type { OutlineView } from '../view/outlineView';
import type { Sideways } from '../view/slotChoice';
import { useViewState } from '../view/useOutlineView';

/** Names the slot, and moves it. */
export function SlotControls({ view, onNudge }: { view: OutlineView; onNudge: (nudge: Sideways) => void }) {
  const { typing, where, title, canIndent, canOutdent } = useViewState(
    view,
    ({ choice, tree, ...state }) => ({
      typing: state.typing,
      canIndent: !isRefusal(nudgeSlot(tree, state.slot, 'indent', state.scope)),
      canOutdent: !isRefusal(nudgeSlot(tree, state.slot, 'outdent', state.scope)),
      where: choice?.where,
      title: choice && tree.tasks.get(choice.id)?.task.title,
    }),
  );
  if (!typing && !where) return null;
  return (
    <Box style={styles.row}>
      <GlyphButton
        testID="add-outdent"
        bare
        icon="arrow-back"
        tone="ink"
        label={t('outline.slot.outdent')}
        disabled={!canOutdent}
        onPress={() => onNudge('outdent')}
      />
      <GlyphButton
        testID="add-indent"
        bare
        icon="arrow-forward"
        tone="ink"
        label={t('outline.slot.indent')}
        disabled={!canIndent}
        onPress={() => onNudge('indent')}
      />
      <Txt
        testID={where && 'adding-under'}
        aria-live="polite"
        variant="caption"
        tone="inkSoft"
        numberOfLines={1}
        style={styles.name}
      >
        {t(`outline.slot.${where ?? 'usual'}`)}
        {where && <Txt variant="captionStrong">{title}</Txt>}
      </Txt>
      {where && (
        <GlyphButton
          testID="add-reset"
          bare
          icon="close"
          label={t('outline.slot.reset')}
          onPress={() => view.choose(null)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -6, marginBottom: -space.xs },
  name: { flex: 1, marginLeft: space.sm, textAlign: 'left' },
});
