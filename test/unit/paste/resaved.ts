/** A text, and the same as other editors would save it. */
export const resaved = (text) => [
  text,
  text.replace(/\r?\n/g, '\r\n'),
  text.replace(/\r?\n/g, '\r'),
  `\ufeff${text}`,
  text.replace(/\r?\n|$/g, '  $&'),
  `\n${text}\n\n`,
];
