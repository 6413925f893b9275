import type { RowButtonProps } from './buttonProps';
import { htmlButton } from './htmlButton';

const DIMS = { press: 'dim' };

export const RowButton = (props: RowButtonProps) => htmlButton(DIMS, props);
