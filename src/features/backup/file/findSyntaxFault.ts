import type * as Jsonc from 'jsonc-parser';

const REASONS = {
  InvalidSymbol: 'symbol',
  PropertyNameExpected: 'key',
  ValueExpected: 'value',
  ColonExpected: 'colon',
  CommaExpected: 'comma',
  CloseBraceExpected: 'comma',
  CloseBracketExpected: 'comma',
  EndOfFileExpected: 'extra',
  InvalidCommentToken: 'comment',
  UnexpectedEndOfComment: 'comment',
  InvalidNumberFormat: 'number',
  UnexpectedEndOfNumber: 'number',
  UnexpectedEndOfString: 'openText',
  InvalidUnicode: 'escape',
  InvalidEscapeCharacter: 'escape',
  InvalidCharacter: 'escape',
  '<unknown ParseErrorCode>': 'symbol',
} as const;

export interface SyntaxFault {
  readonly reason: (typeof REASONS)[keyof typeof REASONS] | 'cutShort' | 'trailingComma';
  /** Both count from 1, as an editor does. */
  readonly line: number;
  readonly column: number;
}

/** Where text stops being JSON, and why. Hermes's own `JSON.parse` gives no place. */
export function findSyntaxFault(text: string): SyntaxFault | null {
  // Its `main` is a UMD file, whose `require` calls Metro cannot follow. This is its `module` entry.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { visit, printParseErrorCode } = require('jsonc-parser/lib/esm/main.js') as typeof Jsonc;
  let fault: SyntaxFault | null = null;

  function onError(code: Jsonc.ParseErrorCode, offset: number, length: number, line: number, column: number) {
    let reason: SyntaxFault['reason'] = REASONS[printParseErrorCode(code)];
    const atBracket = /[}\]]/.test(text.charAt(offset));
    const atEnd = offset + length === text.length && !atBracket;
    if (atEnd && reason !== 'extra' && reason !== 'comment') reason = 'cutShort';
    if (atBracket && text.slice(0, offset).trimEnd().endsWith(',')) reason = 'trailingComma';
    fault = { reason, line: line + 1, column: column + 1 };
    throw new SyntaxError(reason);
  }

  try {
    visit(text, { onError }, { disallowComments: true });
  } catch {
    // The visit ends at the first fault, or at nesting too deep for any backup.
  }
  return fault;
}
