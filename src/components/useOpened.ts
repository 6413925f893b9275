import { startTransition, useEffect, useState } from 'react';

const PAINT_MS = 50;

/** False until a screen's first frame has been painted, for whatever that frame can do without. */
export function useOpened(): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setOpened(true)), PAINT_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return opened;
}
