import { htmlElement } from '../plain/htmlElement';
import type { TouchableProps } from './buttonProps';
import { htmlButtonProps } from './htmlButtonProps';

const button = htmlElement('button', 'box shrinks');

export const Touchable = ({ label, ...props }: TouchableProps) =>
  button(htmlButtonProps({ 'aria-label': label, ...props }));
