import { makeStyles, radius, space } from '@/theme';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Box } from '../plain/elements';
import { GrowingInput } from './GrowingInput';
import type { GrowingInputProps } from './growingInputProps';

interface Props extends GrowingInputProps {
  invalid?: boolean;
  /** On a sheet, which is itself a panel. */
  onPanel?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A growing input in a frame that lights up while it has the focus. */
export function Field({ invalid, onPanel, frameStyle, style, onFocus, onBlur, ...props }: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const lit = invalid ? styles.invalid : focused && { borderColor: props.color };
  return (
    <Box style={[styles.frame, onPanel && styles.onPanel, lit, frameStyle]}>
      <GrowingInput
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
        {...props}
      />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  onPanel: { backgroundColor: colors.raised, borderColor: colors.raised },
  invalid: { borderColor: colors.danger },
  input: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: 12 },
}));
