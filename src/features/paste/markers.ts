/** A pasted line, taken apart. */
export interface MarkedLine {
  /** Its place in the pasted text, from 0. */
  index: number;
  indent: string;
  /** The number or letter in front of the title, with its punctuation: "2.", "(b)", "1.3". */
  label: string | undefined;
  box: 'ticked' | 'empty' | null;
  title: string;
  /** The title with its label still in front, in case that is no marker after all. */
  labelledTitle: string;
}

const INVISIBLE = String.raw`\u200b-\u200f\u2060\ufeff`;
const GAP = String.raw`[\s${INVISIBLE}]*`;
const BEFORE_GAP = String.raw`(?=\s|$)`;

// "> 5 guests" is a comparison.
const MAIL_QUOTE = String.raw`>(?: ?>){0,20}(?! [$€£]?\d+(?![\d.)]))(?: |${BEFORE_GAP})`;

const BULLET = [
  // Word's Symbol and Wingdings bullets arrive as private-use characters.
  String.raw`[•◦▪▫●○■□‣⁃∙·・◆◇❖►▸▶➢➤➔\uf020-\uf0ff][\ufe0e\ufe0f]?`,
  String.raw`(?:[-*+–—−→]|--|[-=]>|#{1,6}(?! of ))${BEFORE_GAP}`,
  // With no gap, "-Milk" is an item, but "-5", "-v" and "*stressed*" are not.
  String.raw`(?:-|\*(?![^*]*\*))(?=\p{L}{2}|\[)`,
  // What Word's hollow and square bullets become without their fonts.
  String.raw`[o§Ø](?=\t|\s\s)`,
].join('|');

const COUNTER = String.raw`(?:\d{1,4}|[a-zA-Z]|[ivx]{2,7}|[IVX]{2,7})`;
const LABEL = String.raw`(?:\d{1,3}(?:\.\d{1,3}){1,8}\.?|${COUNTER}(?:\.\)?|\))|\(${COUNTER}\))${BEFORE_GAP}`;

// "[x](…)" is a Markdown link.
const TICKED_BOX = String.raw`\[(?: ?[xX✓✔] ?|COMPLETE)\](?!\()|[☑☒✅✓✔][\ufe0e\ufe0f]?`;
const EMPTY_BOX = String.raw`\[\s{0,2}\](?!\()|[☐⬜◻❏❑][\ufe0e\ufe0f]?`;

const MARKERS = new RegExp(
  `^([${INVISIBLE}]*(?:${MAIL_QUOTE})?(\\s*)${GAP}(?:(?:${BULLET})${GAP})?)` +
    `(?:(${LABEL})${GAP})?(?:(?:(${TICKED_BOX})|(${EMPTY_BOX}))${GAP})?`,
  'u',
);

const BARE_COUNTER = /^\(?(?:\d{1,3}|[a-z]+)[.)]+$/i;

/** A horizontal rule, a heading's underline or a code fence. */
const DECORATION = /^(?:[-*_=—─][-*_=—─ ]+|(?:```|~~~)\w*)$/;

/** Null for a line that holds nothing but markers. */
export function readMarkers(line: string, index: number): MarkedLine | null {
  const found = MARKERS.exec(line);
  if (!found) return null;
  const title = line.slice(found[0].length).trimEnd();
  const { 1: beforeLabel = '', 2: indent = '', 3: label, 4: ticked, 5: empty } = found;
  const box = ticked ? 'ticked' : empty ? 'empty' : null;
  // Alone on its line, "2.1.0" or "(2024)" is the title. A bare "3." is an empty item.
  if (title === '' && label && !BARE_COUNTER.test(label)) {
    return { index, indent, label: undefined, box, title: label, labelledTitle: label };
  }
  if (title === '' || DECORATION.test(title)) return null;
  return {
    index,
    indent,
    label,
    box,
    title,
    labelledTitle: label ? line.slice(beforeLabel.length).trimEnd() : title,
  };
}
