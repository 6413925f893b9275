import type { Dialect, Line } from './line';
import { setMarker } from './markers';

/** Could be an initial, a date, a priority or a quantity: "E. coli", "1984. Reread it", "(A) Call the bank". */
const DOUBTFUL = /^(?:[b-hj-zA-Z]\.|\d{1,3}|\d{2,4}\.|\((?:[A-Z2-9]|\d{2,4})\))$/;
const TWO_INITIALS = /^[A-Z]\. [A-Z]\. /;
const ROMAN_BEFORE: Partial<Record<string, string>> = {
  ii: 'i',
  v: 'iv',
  x: 'ix',
  II: 'I',
  V: 'IV',
  X: 'IX',
};

export const isLabel = (marker: string): boolean => /[\d.)]$/.test(marker);
export const counterOf = (label: string): string => label.replace(/[(.)]/g, '');

/** The counters that this one can follow: "b" before "c", "iv" or "u" before "v". */
function countersBefore(counter: string): string[] {
  if (!Number.isNaN(Number(counter))) return [`${Number(counter) - 1}`];
  const letter = counter.length === 1 ? [String.fromCharCode(counter.charCodeAt(0) - 1)] : [];
  return letter.concat(ROMAN_BEFORE[counter] ?? []);
}

const isDoubtful = ({ marker }: Line): boolean => DOUBTFUL.test(marker);
const restore = (line: Line) => setMarker(line, '', line.body.slice(line.body.indexOf(line.marker)));

/** A doubtful label is a marker only as part of a sequence. Otherwise it goes back to its title. */
export function restoreStrayLabels(lines: readonly Line[], dialect: Dialect): void {
  if (dialect === 'todoTxt') return lines.filter(isDoubtful).forEach(restore);
  if (!lines.some(isDoubtful)) return;
  const labelled = lines.filter(({ marker }) => isLabel(marker));
  const followed = new Set(labelled.flatMap(({ marker }) => countersBefore(counterOf(marker))));
  const counted = new Set<string>();

  for (const line of labelled) {
    const counter = counterOf(line.marker);
    // "J. Brown" over "K. Lee" are names: capitals count only from the start.
    const starts = followed.has(counter) && !/^[B-HJ-Z]$/.test(counter) && !TWO_INITIALS.test(line.body);
    const continues = countersBefore(counter).some((earlier) => counted.has(earlier));
    if (starts || continues || !isDoubtful(line)) counted.add(counter);
    else restore(line);
  }
}
