import { useTheme } from '@/theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';
import type { Tinted } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props extends Tinted {
  name: IconName;
  size?: number;
}

/**
 * Always decorative: whatever holds it carries the label. The font is loaded before the first screen,
 * so a glyph is plain text, without the library's component that waits for it.
 */
export function Icon({ name, size = 20, tone = 'inkSoft', color }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors[tone] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });
