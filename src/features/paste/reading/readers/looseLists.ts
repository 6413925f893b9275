import { isHeading, isMarked, isTask, type Line } from '../line';

/** The list items that stand below an unmarked line at their own indent, if one such line has two. */
export function looseLists(lines: readonly Line[]): Line[] {
  const items: Line[] = [];
  const heads: { width: number; count: number }[] = [];
  let worthOffering = false;
  for (const line of lines) {
    if (!isTask(line)) continue;
    const width = line.indent.length;
    const endsList = !isMarked(line) || isHeading(line);
    while (heads.length > 0 && heads.at(-1)!.width >= (endsList ? width : width + 1)) heads.pop();
    const head = heads.at(-1);
    if (!isMarked(line) && !isHeading(line)) heads.push({ width, count: 0 });
    else if (head?.width === width) {
      items.push(line);
      if (++head.count > 1) worthOffering = true;
    }
  }
  return worthOffering ? items : [];
}
