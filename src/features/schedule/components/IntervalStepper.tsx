import { MAX_INTERVAL, type Repeat } from '@/calendar';
import { Box, GlyphButton, Hint, Txt } from '@/components';
import { t } from '@/i18n';
import { makeStyles, radius, space, textStyles, TOUCH_TARGET } from '@/theme';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { LARGEST_TEXT } from '../pickers/Choice';
import { readInterval } from '../repeatChoices';

interface Props {
  rule: Repeat;
  color: string;
  onChange: (interval: number) => void;
}

/** "Every 3 weeks", by steps or by typing the number. */
export function IntervalStepper({ rule: { freq, interval }, color, onChange }: Props) {
  const styles = useStyles();
  const [typed, setTyped] = useState<{ text: string; before: number } | null>(null);
  // Another control can change the rule while the keyboard is still up.
  const typing = typed && (readInterval(typed.text) ?? typed.before) === interval ? typed : null;
  const invalid = typing !== null && typing.text !== '' && readInterval(typing.text) === null;

  const type = (text: string) => {
    const before = typing?.before ?? interval;
    setTyped({ text, before });
    // "400" passes through "40", which must not be what stays.
    onChange(readInterval(text) ?? before);
  };

  const stepBy = (step: number) => {
    setTyped(null);
    onChange(interval + step);
  };

  return (
    <Box style={styles.row}>
      {/* Beside the field, where the keyboard cannot hide it. */}
      {invalid ? (
        <Hint style={styles.hint}>{t('schedule.badInterval', { max: MAX_INTERVAL })}</Hint>
      ) : (
        <Txt aria-live="polite" style={styles.title}>
          {t(`schedule.every.${freq === 'everyN' ? 'daily' : freq}`, { count: interval })}
        </Txt>
      )}
      <GlyphButton
        icon="remove"
        label={t('schedule.shorter')}
        disabled={interval <= 1}
        onPress={() => stepBy(-1)}
      />
      <TextInput
        testID="repeat-interval"
        aria-label={t('schedule.interval')}
        value={typing?.text ?? String(interval)}
        onChangeText={type}
        onBlur={() => setTyped(null)}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={String(MAX_INTERVAL).length}
        maxFontSizeMultiplier={LARGEST_TEXT}
        selectTextOnFocus
        cursorColor={color}
        style={[styles.input, invalid && styles.invalid]}
      />
      <GlyphButton
        icon="add"
        label={t('schedule.longer')}
        disabled={interval >= MAX_INTERVAL}
        onPress={() => stepBy(1)}
      />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
  hint: { flex: 1, paddingVertical: 0 },
  input: {
    fontFamily: textStyles.strong.fontFamily,
    fontSize: textStyles.subheading.fontSize,
    width: 60,
    height: TOUCH_TARGET,
    padding: 0,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
    color: colors.ink,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
}));
