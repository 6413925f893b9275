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
  /** Makes Return submit and leave the keyboard up. Its text can be a keystroke ahead of `value`. */
  onSubmit?: (text: string) => void;
  /**
   * Sees what an edit would insert, and the whole text that would result. Returning true keeps the
   * field as it was. A phone tells of an edit only afterwards, so there the text is put back.
   */
  intercept?: (inserted: string, whole: string) => boolean;
  /** Takes Tab and Shift-Tab. A phone reports no Shift. */
  onTab?: (backwards: boolean) => void;
  /** An edit that would make the text longer than this is refused with a message. */
  capacity?: number;
  /** The colour of the caret and of any highlights. */
  color: string;
  highlights?: HighlightsProps['spans'];
  /** Past this height it scrolls. */
  maxHeight?: number;
  /** Type and padding. */
  style?: StyleProp<TextStyle>;
}
