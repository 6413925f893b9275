import { EmptyState, SKETCHES } from '@/components';
import { t } from '@/i18n';
import type { Halt } from '@/storage';
import { useTheme } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

interface Props {
  reason: Halt | 'elsewhere' | 'crashed';
  children?: ReactNode;
}

/** Stands in for the whole app while it cannot go on, and says why. */
export function Halted({ reason, children }: Props) {
  const { hue } = useTheme();
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <EmptyState
        title={t(`startup.${reason}.title`)}
        message={t(`startup.${reason}.message`)}
        color={hue('orange')}
        sketch={SKETCHES.begun}
      >
        {children}
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
