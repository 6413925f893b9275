import type { TouchableProps } from './buttonProps';
import { htmlButton } from './htmlButton';

const SHRINKS = { press: 'shrink' };

export const Touchable = ({ label, ...props }: TouchableProps) =>
  htmlButton(SHRINKS, { 'aria-label': label, ...props });
