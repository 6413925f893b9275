import { Box, Icon, Rise, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useRecord } from '@/state';
import type { SmallRecord } from '@/storage';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';

export const HINTS_SHOWN: SmallRecord<{ gestures: boolean }> = {
  key: 'hints',
  schema: v.object({ gestures: v.boolean() }),
  initial: { gestures: false },
};

const TIPS = [
  ['swap-horizontal', 'outline.hint.swipe'],
  ['move', 'outline.hint.drag'],
] as const;

const SHORTEST_WINDOW = 520;

/** Teaches the two gestures, the first time a list has enough tasks to use them on. */
export function GestureHint({ color, suitable }: { color: string; suitable: boolean }) {
  const styles = useStyles();
  const [shown, markShown] = useRecord(HINTS_SHOWN);
  const [wanted, setWanted] = useState(!shown.gestures);
  const visible = useWindowDimensions().height >= SHORTEST_WINDOW && wanted && suitable;
  useEffect(() => {
    if (visible) markShown({ gestures: true });
  }, [visible, markShown]);
  if (!visible) return null;

  return (
    <Rise testID="gesture-hint" style={styles.card}>
      <Box style={styles.tips}>
        {TIPS.map(([icon, text]) => (
          <Box key={icon} style={styles.tip}>
            <Icon name={icon} size={16} color={color} />
            <Txt variant="caption" style={styles.text}>
              {t(text)}
            </Txt>
          </Box>
        ))}
      </Box>
      <Touchable label={t('outline.hint.dismiss')} onPress={() => setWanted(false)} style={styles.dismiss}>
        <Txt variant="captionStrong" color={color}>
          {t('outline.hint.dismiss')}
        </Txt>
      </Touchable>
    </Rise>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    marginHorizontal: space.md,
    marginBottom: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  tips: { flex: 1, gap: space.xs, paddingVertical: 10, paddingLeft: space.md },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  dismiss: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.md },
}));
