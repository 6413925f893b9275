import { startTransition, useEffect, useState } from 'react';

/** False until a screen's first frame has been painted, for whatever that frame can do without. */
export function useOpened(): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setOpened(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return opened;
}
