import { htmlElement } from '../plain/htmlElement';
import type { RowButtonProps } from './buttonProps';
import { htmlButtonProps } from './htmlButtonProps';

const button = htmlElement('button', 'box dims');

export const RowButton = (props: RowButtonProps) => button(htmlButtonProps(props));
