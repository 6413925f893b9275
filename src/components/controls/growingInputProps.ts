import type { Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, TextStyle } from 'react-native';
import type { HighlightsProps } from '../Highlights';

export interface GrowingInputProps extends Pick<
  TextInputProps,
  'placeholder' | 'testID' | 'onFocus' | 'onBlur' | 'autoFocus' | 'enterKeyHint'
> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the return key submit, leaving the keyboard up, in place of breaking the line. */
  onSubmit?: () => void;
  /** The colour of the caret and of any highlights. */
  color: string;
  highlights?: HighlightsProps['spans'];
  /** Past this height it scrolls. */
  maxHeight?: number;
  /** Type and padding. */
  style?: StyleProp<TextStyle>;
}
