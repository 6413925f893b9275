import { isMarked, type Dialect, type Line } from './line';
import { PLANNING } from './readers/dates';
import { TODO_TXT_DONE } from './readers/doneMarks';
import { HASHES, isProject, STARS } from './readers/headings';
import { firstWord } from './readers/keywords';
import { PROPERTY } from './readers/notes';
import { endsSentence } from './readers/wraps';

const ORG_HEADER = /^#\+\w+(?::|\s|$)/;
const ORG_PROGRESS = / \[\d+(?:\/\d+|%)\]$/;
const KEYWORD = /^(?:TODO|DOING|DONE|LATER|NEXT|WAITING|CANCELL?ED)$/;
const LOGSEQ_SIGN = /^(?::LOGBOOK:$|- ##+ |(?:id|collapsed|title|alias|tags|type|public|logseq\.[\w-]+):: )/;
const TABLE_RULE = /\| ?:?--/;
const TASKPAPER_TAG = /\s@(?:done\b|[\w-]+\()/;
const TODO_TXT_PRIORITY = /^\([A-Z]\) (?:\d{4}-|.*\s(?:[+@]\w|due:))/;

const hasKeyword = (title: string): boolean => KEYWORD.test(firstWord(title)?.[1] ?? '');

/** Stars at one level alone may be someone's way to stress a line, so what follows them is no Org body. */
function starredDialect(lines: readonly Line[]): Dialect | null {
  const hasBoxes = lines.some(({ box }) => box !== null);
  const levels = new Set<string>();
  const showsOrg = lines.some(({ body }, index) => {
    // "** Note **" is emphasis.
    const stars = body[0] === '*' && !body.endsWith('**') ? STARS.exec(body) : null;
    if (!stars) return false;
    const under = lines[index + 1]?.body ?? '';
    levels.add(stars[1]!);
    return (
      levels.size > 1 ||
      hasKeyword(body.slice(stars[0].length)) ||
      (ORG_PROGRESS.test(body) && hasBoxes) ||
      PLANNING.test(under) ||
      under === ':PROPERTIES:'
    );
  });
  if (showsOrg) return 'org';
  return levels.size > 0 && !levels.has('*') && STARS.test(lines[0]!.body) ? 'stars' : null;
}

/** In TaskPaper a line with no dash is a project or prose. If one has a tag, such lines are tasks. */
function showsTaskPaper(lines: readonly Line[]): boolean {
  const undashed = lines.filter((line) => !isMarked(line));
  if (undashed.some((line) => TASKPAPER_TAG.test(line.body) && !isProject(line))) return false;
  return undashed.some((line) => isProject(line) || (line.indent[0] === '\t' && endsSentence(line)));
}

/** The app that a text shows signs of, where that changes what its lines mean. */
export function dialectOf(lines: readonly Line[], text: string): Dialect {
  const has = (pattern: RegExp) => lines.some(({ body }) => pattern.test(body));
  const hasHeading = text.includes('#') && has(HASHES);

  if (text.includes('#+') && has(ORG_HEADER)) return 'org';
  const starred = text.includes('* ') && !hasHeading && starredDialect(lines);
  if (starred) return starred;
  if (lines.some(({ marker }) => marker === '-')) {
    const hasProperty = text.includes('::') && has(PROPERTY);
    if ((hasProperty && lines.some((line) => hasKeyword(line.text))) || has(LOGSEQ_SIGN)) return 'logseq';
    if (!hasHeading && TASKPAPER_TAG.test(text) && showsTaskPaper(lines)) return 'taskPaper';
  } else if (has(TODO_TXT_DONE) || has(TODO_TXT_PRIORITY)) return 'todoTxt';
  const showsMarkdown = hasHeading || text.includes('**') || text.includes('===');
  return (showsMarkdown && lines.some(isMarked)) || TABLE_RULE.test(text) ? 'markdown' : 'plain';
}
