import { makeStyles, space } from '@/theme';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Txt, type Tinted } from '../Txt';
import { useIsCramped } from './useIsCramped';

interface Props extends Tinted, Pick<PressableProps, 'onPress' | 'disabled' | 'testID'> {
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
  const styles = useStyles();
  const stacked = useIsCramped();
  const setting = value !== undefined && (
    <Txt variant="strong" tone={tone} color={color} style={[styles.value, !stacked && styles.atEnd]}>
      {value}
    </Txt>
  );
  return (
    <Pressable
      role="button"
      aria-label={[title, caption, value].filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} />
      <View style={caption || stacked ? styles.wideText : styles.text}>
        <Txt variant={caption ? 'strong' : 'body'}>{title}</Txt>
        {caption !== undefined && (
          <Txt variant="caption" tone="inkSoft">
            {caption}
          </Txt>
        )}
        {stacked && setting}
      </View>
      {!stacked && setting}
      {accessory === undefined ? <Icon name="chevron-forward" size={16} /> : accessory}
    </Pressable>
  );
}

const useStyles = makeStyles(() => ({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  pressed: { opacity: 0.6 },
  text: { flexGrow: 1, paddingRight: space.xs },
  wideText: { flex: 1, minWidth: '52%' },
  value: { fontSize: 13.5 },
  atEnd: { flexShrink: 1, textAlign: 'right' },
}));
