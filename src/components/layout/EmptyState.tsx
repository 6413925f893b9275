import { space } from '@/theme';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '../plain/elements';
import { Rise } from '../Rise';
import { Sketch, SKETCHES, type SketchRow } from '../tree/Sketch';
import { Txt } from '../Txt';
import { Glow } from './Glow';

interface Props {
  title: string;
  message: string;
  color: string;
  sketch?: readonly SketchRow[];
  /** What to do next. */
  children?: ReactNode;
}

/** With less height than this, as above a keyboard, the words come before the drawing. */
const ROOM_FOR_ART = 380;

export function EmptyState({ title, message, color, sketch = SKETCHES.underWay, children }: Props) {
  const [roomy, setRoomy] = useState(true);
  return (
    <ScrollView
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoomy(layout.height >= ROOM_FOR_ART)}
      contentContainerStyle={styles.scroll}
      keyboardShouldPersistTaps="handled"
    >
      <Rise style={styles.block}>
        {roomy && (
          <Box aria-hidden style={styles.art}>
            <Glow color={color} opacity={0.2} />
            <Sketch rows={sketch} color={color} width={190} />
          </Box>
        )}
        <Txt variant="heading" role="heading" aria-level={2} style={styles.text}>
          {title}
        </Txt>
        <Txt tone="inkSoft" style={styles.text}>
          {message}
        </Txt>
        {children !== undefined && <Box style={styles.actions}>{children}</Box>}
      </Rise>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 32, paddingBottom: 56 },
  block: { alignItems: 'center', gap: space.sm },
  art: { width: 280, height: 220, marginBottom: -space.xl, alignItems: 'center', justifyContent: 'center' },
  text: { maxWidth: 330, textAlign: 'center' },
  actions: { marginTop: space.md, gap: 10 },
});
