import { useOpened } from '@/components';
import { startTransition, Suspense, use, useEffect, useState, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { CrashGuard } from './CrashGuard';

const NEVER = new Promise<never>(() => {});
const NeverReady = () => use(NEVER);

function Ended({ onEnd }: { onEnd: () => void }) {
  useEffect(() => startTransition(onEnd), [onEnd]);
  // Reanimated loads the rest of itself only when a view of its own mounts.
  return <Animated.View />;
}

/**
 * Renders each scene in the background, which loads its code and builds its styles, and gives way to
 * any touch. A scene is never ready, so none of it is mounted and none of its effects run.
 */
export function Rehearsal({ scenes }: { scenes: readonly ReactElement[] }) {
  const [turn, setTurn] = useState(0);
  const ended = <Ended onEnd={() => setTurn(turn + 1)} />;
  if (!useOpened() || turn >= scenes.length) return null;
  return (
    <CrashGuard key={turn} fallback={ended}>
      <Suspense fallback={ended}>
        {scenes[turn]}
        <NeverReady />
      </Suspense>
    </CrashGuard>
  );
}
