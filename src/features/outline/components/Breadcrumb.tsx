import { Box, Icon, sheet, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useTask } from '@/state';
import { GUTTER, TOUCH_TARGET } from '@/theme';
import type { Id } from '@/tree';
import { StyleSheet } from 'react-native';
import { AncestorsPage } from './AncestorsPage';

interface Props {
  listName: string;
  focusId: Id;
  color: string;
  onFocus: (id: Id | null) => void;
}

/** The way back up from a focused task: the list, its parent, and "…" for all that lies between. */
export function Breadcrumb(props: Props) {
  const { listName, focusId, color, onFocus } = props;
  const parent = useTask(useTask(focusId)?.parentId ?? null);
  const separator = <Icon name="chevron-forward" size={12} />;

  return (
    <Box testID="breadcrumb" style={styles.trail}>
      <Touchable
        testID="crumb"
        label={t('outline.leaveFocusTo', { title: listName })}
        onPress={() => onFocus(null)}
        style={[styles.crumb, parent ? styles.first : styles.text]}
      >
        <Txt
          variant="caption"
          tone="inkSoft"
          color={parent ? undefined : color}
          numberOfLines={2}
          style={styles.text}
        >
          {listName}
        </Txt>
        {parent && separator}
      </Touchable>
      {parent && parent.parentId !== null && (
        <Touchable
          testID="crumb"
          label={t('outline.ancestors.open')}
          onPress={() => sheet.show(<AncestorsPage {...props} />)}
          style={styles.crumb}
        >
          <Txt variant="captionStrong" tone="inkSoft">
            …
          </Txt>
          {separator}
        </Touchable>
      )}
      {parent && (
        <Touchable
          testID="crumb"
          label={t('outline.leaveFocusTo', { title: parent.title })}
          onPress={() => onFocus(parent.id)}
          style={[styles.crumb, styles.text]}
        >
          <Txt variant="caption" color={color} numberOfLines={2} style={styles.text}>
            {parent.title}
          </Txt>
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', gap: 2, paddingHorizontal: GUTTER },
  crumb: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 4,
  },
  first: { maxWidth: '28%' },
  text: { flexShrink: 1, textAlign: 'left' },
});
