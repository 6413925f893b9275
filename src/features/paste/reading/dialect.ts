import { isMarked, type Dialect, type Line } from './line';
import { isProject } from './readers/bodies';
import { PLANNING } from './readers/dates';
import { TODO_TXT_DONE } from './readers/doneMarks';
import { HASHES, STARS } from './readers/headings';
import { PROPERTY } from './readers/notes';

const ORG_HEADER = /^#\+\w+(?::|\s|$)/;
const ORG_KEYWORD = /^\* (?:TODO|DONE|NEXT|WAITING|CANCELL?ED) /;
const LOGSEQ_SIGN = /^(?::LOGBOOK:$|- ##+ )/;
const TABLE_RULE = /\| ?:?--/;
const TASKPAPER_TAG = /\s@(?:(?:done|today|next|flagged|waiting)\b|[\w-]+\()/;
const TODO_TXT_PRIORITY = /^\([A-Z]\) (?:\d{4}-|.*\s(?:[+@]\w|due:))/;

/** The app that a text shows signs of, where that changes what its lines mean. */
export function dialectOf(lines: readonly Line[], text: string): Dialect {
  const has = (pattern: RegExp) => lines.some(({ body }) => pattern.test(body));
  const hasHeading = text.includes('#') && has(HASHES);

  if (text.includes('#+') && has(ORG_HEADER)) return 'org';
  if (text.includes('* ') && !hasHeading) {
    const showsOrg = ({ body }: Line, index: number) =>
      STARS.test(body) &&
      // "** Note **" is emphasis.
      ((body[1] === '*' && !body.endsWith('**')) ||
        ORG_KEYWORD.test(body) ||
        PLANNING.test(lines[index + 1]?.body ?? '') ||
        lines[index + 1]?.body === ':PROPERTIES:');
    if (lines.some(showsOrg)) return 'org';
  }
  if (lines.some(({ marker }) => marker === '-')) {
    if ((text.includes('::') && has(PROPERTY)) || has(LOGSEQ_SIGN)) return 'logseq';
    if (!hasHeading && TASKPAPER_TAG.test(text) && (text.includes('\t') || lines.some(isProject)))
      return 'taskPaper';
  } else if (has(TODO_TXT_DONE) || has(TODO_TXT_PRIORITY)) return 'todoTxt';
  const showsMarkdown = hasHeading || text.includes('**') || text.includes('===');
  return (showsMarkdown && lines.some(isMarked)) || TABLE_RULE.test(text) ? 'markdown' : 'plain';
}
