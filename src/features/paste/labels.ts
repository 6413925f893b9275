import type { MarkedLine } from './markers';

/** Could be an initial, a year or a decimal: "E. coli", "1984. Reread it", "3.5 mm jack". */
const DOUBTFUL = /^(?:[b-hj-z]\.|\d{4}\.|\d+\.\d[\d.]*)$/i;
const TWO_INITIALS = /^[A-Z]\. [A-Z]\. /;
const BEFORE_ROMAN: Partial<Record<string, string>> = { v: 'iv', x: 'ix' };

const counterOf = (label: string): string => label.replace(/^\(|\.?\)?$/g, '').toLowerCase();

/** The counters that this one can follow: "b" before "c", "2.1" before "2.2", "2" before "2.1". */
function countersBefore(counter: string): string[] {
  const lastDot = counter.lastIndexOf('.');
  const number = Number(counter.slice(lastDot + 1));
  if (number === 1 && lastDot > 0) return [counter.slice(0, lastDot)];
  if (!Number.isNaN(number)) return [`${counter.slice(0, lastDot + 1)}${number - 1}`];
  if (counter.length > 1) return [];
  return [String.fromCharCode(counter.charCodeAt(0) - 1)].concat(BEFORE_ROMAN[counter] ?? []);
}

const isDoubtful = ({ label, labelledTitle }: MarkedLine): boolean =>
  label !== undefined && (DOUBTFUL.test(label) || TWO_INITIALS.test(labelledTitle));

/** A doubtful label is a marker only as part of a sequence. Otherwise it goes back to its title. */
export function restoreStrayLabels(lines: MarkedLine[]): MarkedLine[] {
  if (!lines.some(isDoubtful)) return lines;
  const followed = new Set(lines.flatMap(({ label }) => (label ? countersBefore(counterOf(label)) : [])));
  const counted = new Set<string>();

  return lines.map((line) => {
    if (!line.label) return line;
    const counter = counterOf(line.label);
    const canStart = !counter.includes('.') || counter.endsWith('.1');
    const isMarker =
      !isDoubtful(line) ||
      (canStart && followed.has(counter)) ||
      countersBefore(counter).some((earlier) => counted.has(earlier));
    if (!isMarker) return { ...line, label: undefined, box: null, title: line.labelledTitle };
    counted.add(counter);
    return line;
  });
}
