import { space } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt, type Tinted } from '../Txt';
import type { RowButtonProps } from './buttonProps';
import { RowButton } from './RowButton';
import { useIsCramped } from './useIsCramped';

interface Props extends Tinted, Pick<RowButtonProps, 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
  title: string;
  caption?: string;
  /** The current setting, drawn in the row's tone or colour. */
  value?: string;
  /** In place of the chevron. */
  accessory?: ReactNode;
}

/** A row of a settings group or a sheet that leads somewhere or does something. */
export function OptionRow({ icon, title, caption, value, tone, color, accessory, ...props }: Props) {
  const stacked = useIsCramped();
  const setting = value !== undefined && (
    <Txt variant="strong" tone={tone} color={color} style={[styles.value, !stacked && styles.atEnd]}>
      {value}
    </Txt>
  );
  return (
    <RowButton aria-label={[title, caption, value].filter(Boolean).join(', ')} style={styles.row} {...props}>
      <Icon name={icon} />
      <Box style={caption || stacked ? styles.wideText : styles.text}>
        <Txt variant={caption ? 'strong' : 'body'}>{title}</Txt>
        {caption !== undefined && (
          <Txt variant="caption" tone="inkSoft">
            {caption}
          </Txt>
        )}
        {stacked && setting}
      </Box>
      {!stacked && setting}
      {accessory === undefined ? <Icon name="chevron-forward" size={16} /> : accessory}
    </RowButton>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flexGrow: 1, paddingRight: space.xs },
  wideText: { flex: 1, minWidth: '52%' },
  value: { fontSize: 13.5 },
  atEnd: { flexShrink: 1, textAlign: 'right' },
});
