const NOT_ASCII = /[^\0-\x7f]/;

// Accents, Hebrew and Arabic vowel points, and emoji variants. The vowel signs of Indic scripts
// and Thai are marks too, but they spell the word, and stay.
const ACCENTS =
  /[\u0300-\u036f\u0483-\u0487\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\ufe0e\ufe0f]/g;

// Letters that Unicode does not take apart, and the quotes that phone keyboards curl.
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
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The text with case and accents ironed out. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  // Going through upper case first joins the forms that only meet there, such as ı and i.
  const bare = text.normalize('NFKD').replace(ACCENTS, '').toUpperCase().toLowerCase();
  return bare.replace(HAS_PLAIN_FORM, (letter) => PLAIN[letter]!);
}

/** Longest first, since a long word rules out the most. */
export const wordsOf = (query: string): string[] =>
  Array.from(new Set(fold(query).split(/\s+/).filter(Boolean))).sort((a, b) => b.length - a.length);
