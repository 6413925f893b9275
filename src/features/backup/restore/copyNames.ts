import { LIMITS } from '@/tree';

function numbered(name: string, number: number): string {
  const suffix = ` (${number})`;
  const kept = Array.from(name).slice(0, LIMITS.name - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** Names copies of lists "Work (2)", "Work (3)" and so on, passing over the names in use. */
export function createCopyNamer(inUse: readonly string[]): (name: string) => string {
  const taken = new Set(inUse);
  const lastNumbers = new Map<string, number>();
  return (name) => {
    let number = (lastNumbers.get(name) ?? 1) + 1;
    while (taken.has(numbered(name, number))) number++;
    const copy = numbered(name, number);
    lastNumbers.set(name, number);
    taken.add(copy);
    return copy;
  };
}
