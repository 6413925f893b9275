import { t } from '@/i18n';
import { GUTTER, makeStyles, motion, space, TOUCH_TARGET } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { GlyphButton } from '../controls/GlyphButton';
import { Box } from '../plain/elements';
import { Rise } from '../Rise';
import { Txt } from '../Txt';

const LARGE_TITLE_GONE_AT = 34;

export const isPastTitle = (offset: number): boolean => offset > LARGE_TITLE_GONE_AT;

/**
 * Whether a list has scrolled its `LargeTitle` out of sight, and the scroll handler that finds out.
 * Change `listKey` when that list is replaced, since the new one starts at its top.
 */
export function useScrolledPastTitle(listKey: unknown) {
  const [scroll, setScroll] = useState({ listKey, past: false });
  if (scroll.listKey !== listKey) setScroll({ listKey, past: false });
  const onOffset = (offset: number) => {
    const past = isPastTitle(offset);
    setScroll((old) => (old.past === past ? old : { ...old, past }));
  };
  return [scroll.past, onOffset] as const;
}

interface Props {
  title?: string;
  /** Above a `LargeTitle`, the bar's own title waits until that has scrolled away. */
  scrolled?: boolean;
  /** A second line, shown with the title. */
  subtitle?: string;
  /** A row of its own, under the buttons. */
  below?: ReactNode;
  onBack?: () => void;
  /** Buttons after the title, or whatever stands in its place. */
  children?: ReactNode;
}

export function NavBar({ title, scrolled, subtitle, below, onBack, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Box style={[styles.frame, scrolled && styles.ruled]}>
      <Box style={[styles.bar, !below && styles.spaced]}>
        <GlyphButton
          testID="back"
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        {title !== undefined && (
          <Box style={styles.title}>
            {scrolled !== false && (
              <Rise duration={motion.fade}>
                <Txt
                  variant="subheading"
                  role="heading"
                  numberOfLines={1}
                  style={!children && styles.centred}
                >
                  {title}
                </Txt>
                {subtitle !== undefined && (
                  <Txt testID="bar-subtitle" variant="caption" tone="inkSoft" numberOfLines={1}>
                    {subtitle}
                  </Txt>
                )}
              </Rise>
            )}
          </Box>
        )}
        {children}
      </Box>
      {below}
    </Box>
  );
}

const GAP = 10;

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
  },
  spaced: { paddingBottom: space.sm },
  frame: { borderBottomWidth: 1, borderColor: 'transparent' },
  ruled: { borderColor: colors.edge },
  title: { flex: 1 },
  centred: { textAlign: 'center', marginRight: TOUCH_TARGET + GAP },
}));
