import { motion, radius, SCHEME_COLORS, space, useTheme } from '@/theme';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView, createAnimations } from '../AnimatedView';
import type { TouchableProps } from '../controls/buttonProps';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Rise } from '../Rise';
import { Txt } from '../Txt';
import { useAnnouncement } from './useAnnouncement';

// Dark in both themes, to stand clear of the page.
const { dark } = SCHEME_COLORS;

interface Props {
  message: string;
  announcement?: string;
  failure?: boolean;
  action?: Pick<TouchableProps, 'label' | 'onPress' | 'testID'>;
  /** Counted from when it mounts. */
  duration: number;
  onExpire: () => void;
}

export function Snackbar({ message, announcement = message, failure, action, duration, onExpire }: Props) {
  const { reducedMotion } = useTheme();
  useAnnouncement(announcement);
  const expire = useEffectEvent(onExpire);
  useEffect(() => {
    const timer = setTimeout(() => expire(), duration);
    return () => clearTimeout(timer);
  }, [duration]);

  return (
    <Rise duration={motion.fade} role="alert" style={[styles.bar, !action && styles.untouchable]}>
      {failure && <Icon name="alert-circle" color={dark.danger} />}
      <Txt color={dark.ink} style={styles.message}>
        {message}
      </Txt>
      {action && (
        <Touchable style={styles.action} {...action}>
          <Txt variant="strong" color={dark.actionInk}>
            {action.label}
          </Txt>
        </Touchable>
      )}
      {action && !reducedMotion && (
        <AnimatedView style={[styles.fuse, animations.burn, { animationDuration: `${duration}ms` }]} />
      )}
    </Rise>
  );
}

const animations = createAnimations({
  burn: {
    animationName: { from: { transform: 'scaleX(1)' }, to: { transform: 'scaleX(0)' } },
    animationTimingFunction: 'linear',
    animationFillMode: 'forwards',
  },
});

const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: '#364058',
    backgroundColor: '#222939',
    overflow: 'hidden',
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 10, fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    marginRight: -16,
    marginLeft: -space.sm,
  },
  fuse: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: dark.actionInk,
    transformOrigin: 'left',
  },
});
