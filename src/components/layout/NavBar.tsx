import { t } from '@/i18n';
import { GUTTER, makeStyles, motion, space, TOUCH_TARGET } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { GlyphButton } from '../controls/GlyphButton';
import { Rise } from '../Rise';
import { Txt } from '../Txt';

const LARGE_TITLE_GONE_AT = 34;

/**
 * Whether a list has scrolled its `LargeTitle` out of sight, and the scroll handler that finds out.
 * Change `listKey` when that list is replaced, since the new one starts at its top.
 */
export function useScrolledPastTitle(listKey: unknown) {
  // A key that comes back is still a new list.
  const list = useMemo(() => ({ listKey }), [listKey]);
  const [scrolledList, setScrolledList] = useState<object | null>(null);
  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setScrolledList(event.nativeEvent.contentOffset.y > LARGE_TITLE_GONE_AT ? list : null),
    [list],
  );
  return [scrolledList === list, onScroll] as const;
}

interface Props {
  title?: string;
  /** Above a `LargeTitle`, the bar's own title waits until that has scrolled away. */
  scrolled?: boolean;
  onBack?: () => void;
  /** Buttons after the title, or whatever stands in its place. */
  children?: ReactNode;
}

export function NavBar({ title, scrolled, onBack, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, scrolled && styles.ruled]}>
      <GlyphButton
        testID="back"
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      {title !== undefined && (
        <View style={styles.title}>
          {scrolled !== false && (
            <Rise duration={motion.fade}>
              <Txt variant="subheading" role="heading" numberOfLines={1} style={!children && styles.centred}>
                {title}
              </Txt>
            </Rise>
          )}
        </View>
      )}
      {children}
    </View>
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
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  ruled: { borderColor: colors.edge },
  title: { flex: 1 },
  centred: { textAlign: 'center', marginRight: TOUCH_TARGET + GAP },
}));
