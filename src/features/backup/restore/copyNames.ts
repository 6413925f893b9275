import { LIMITS } from '@/tree';

/** As much of a name as leaves room for a number of that many digits. */
const stemOf = (characters: readonly string[], digits: number): string =>
  characters
    .slice(0, LIMITS.name - ' ()'.length - digits)
    .join('')
    .trimEnd();

/** Names copies of lists "Work (2)", "Work (3)" and so on, passing over the names in use. */
export function createCopyNamer(inUse: readonly string[]): (name: string) => string {
  const taken = new Set(inUse);
  // Counted by stem, which long names can share, so that no name is tried twice.
  const nextNumbers = new Map<string, number>();
  return (name) => {
    const characters = Array.from(name);
    for (let digits = 1; ; digits++) {
      const stem = stemOf(characters, digits);
      const series = `${digits} ${stem}`;
      const end = 10 ** digits;
      let number = nextNumbers.get(series) ?? Math.max(end / 10, 2);
      while (number < end && taken.has(`${stem} (${number})`)) number++;
      nextNumbers.set(series, number + 1);
      if (number < end) return `${stem} (${number})`;
    }
  };
}
