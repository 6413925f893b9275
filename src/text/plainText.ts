// A run goes on over spaces and punctuation, so that a sentence in another script is a single one.
const BEYOND_ASCII = /[^\0-\x7f][^A-Za-z]*/g;

// Accents, Hebrew and Arabic vowel points, emoji variants, and the invisible marks that come with
// pasted text. The vowel signs of Indic scripts and Thai are marks too, but they spell the word, and stay.
const ACCENTS =
  /[\u00ad\u0300-\u036f\u0483-\u0487\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f]/g;

// Letters that Unicode does not take apart, and the quotes and dashes that keyboards and editors smarten.
const PLAIN: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ŧ: 't',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const SHORT_RUN = 3;
const MOST_REMEMBERED = 2000;
/** In Latin text the same few accented letters come up again and again. */
const shortRuns = new Map<string, string>();

function plainRun(run: string): string {
  const known = shortRuns.get(run);
  if (known !== undefined) return known;
  // Going through both cases joins the forms that only meet in one, such as ı and i, or ẞ and ß.
  const bare = run.normalize('NFKD').replace(ACCENTS, '').toUpperCase().toLowerCase();
  const plain = bare.replace(HAS_PLAIN_FORM, (letter) => PLAIN[letter]!);
  if (run.length <= SHORT_RUN && shortRuns.size < MOST_REMEMBERED) shortRuns.set(run, plain);
  return plain;
}

/** The text in lower case and without accents, which is how Search compares it. */
export const plainText = (text: string): string => text.replace(BEYOND_ASCII, plainRun).toLowerCase();

/** Longest first, since a long word rules out the most. */
export const wordsOf = (query: string): string[] =>
  Array.from(new Set(plainText(query).split(/\s+/).filter(Boolean))).sort((a, b) => b.length - a.length);

/** Tells whether a text has every word of the query, in any order. Null for a query with no words. */
export function matcherFor(query: string): ((text: string) => boolean) | null {
  const words = wordsOf(query);
  if (words.length === 0) return null;
  return (text) => {
    const plain = plainText(text);
    return words.every((word) => plain.includes(word));
  };
}
