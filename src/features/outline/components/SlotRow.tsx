import { DottedLine, indentOf, LEAD_IN, ROW_HEIGHT, rowLook, Run, TreeLine, Txt } from '@/components';
import { t } from '@/i18n';
import { space, textStyles, TOUCH_TARGET } from '@/theme';
import type { Row } from '@/tree';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewState } from '../view/useOutlineView';
import { useOutline } from './outlineContext';

/** Where Return will put the task, with what has been typed so far. */
export function SlotRow({ row }: { row: Row }) {
  const { view, setting, showSlot } = useOutline();
  const { color, lastColumn, titleTop } = setting;
  const { depth, index } = row;
  const { typedTitle, strokes, inked } = useViewState(view, (state) => ({
    ...rowLook(row, lastColumn),
    typedTitle: state.typedTitle,
  }));
  const title = typedTitle || t('outline.slot.placeholder');
  useEffect(showSlot, [showSlot, index]);

  return (
    <View
      testID="add-slot"
      accessible
      role="listitem"
      aria-level={depth + 1}
      aria-label={t('outline.slot.describe', { title, level: depth + 1 })}
      // Takes its own taps, so that they leave the keyboard up.
      tabIndex={-1}
      onStartShouldSetResponder={() => true}
      onLayout={showSlot}
      style={styles.row}
    >
      <TreeLine
        depth={depth}
        lastColumn={lastColumn}
        strokes={strokes & ~LEAD_IN}
        inked={inked}
        color={color}
      />
      <DottedLine depth={depth} lastColumn={lastColumn} color={color} from={0} to={ROW_HEIGHT / 2} />
      <Txt
        tone="inkQuiet"
        color={typedTitle ? color : undefined}
        numberOfLines={2}
        style={[
          styles.title,
          { marginLeft: indentOf(depth, lastColumn) + TOUCH_TARGET, marginTop: titleTop },
        ]}
      >
        {depth > lastColumn && (
          <Run
            style={[textStyles.counter, { color }]}
          >{`${t('common.row.levelTag', { level: depth + 1 })} `}</Run>
        )}
        {title}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
  title: { marginRight: space.md, marginBottom: space.sm, textAlign: 'left' },
});
