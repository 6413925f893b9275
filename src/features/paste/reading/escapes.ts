const PUNCTUATION = '[!-/:-@[-`{-~]';
const ESCAPE = new RegExp(String.raw`\\(${PUNCTUATION})`, 'g');

/** In everything that is read after a box, one sign whose escape breaks the pattern. */
const MISREAD = new RegExp(
  [
    String.raw`\\(?=${PUNCTUATION})`,
    String.raw`\*(?=\*)|(?<=\*)\*|~(?=~)|(?<=~)~`,
    String.raw`(?<=\])\(`,
    String.raw`@(?=due\(|done|cancell?ed)`,
    String.raw`(?<=(?:due::?|!\(|📅|📆|🗓|✅)\ufe0f?\s?\d{4})-`,
  ].join('|'),
  'gi',
);

export const escapeTitle = (title: string): string => title.replace(MISREAD, '\\$&');

export const unescapeTitle = (text: string): string =>
  text.includes('\\') ? text.replace(ESCAPE, '$1') : text;
