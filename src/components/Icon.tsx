import { useTheme } from '@/theme';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { Tinted } from './Txt';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props extends Tinted {
  name: IconName;
  size?: number;
}

/** Always decorative: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'inkSoft', color }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
});
