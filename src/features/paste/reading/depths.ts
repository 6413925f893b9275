import type { Line } from './line';

const WIDEST_TAB = 4;

/** An ideographic space indents as a tab does. */
function tabsIn(indent: string): number {
  let tabs = 0;
  for (let index = 0; index < indent.length; index++)
    if (indent[index] === '\t' || indent[index] === '\u3000') tabs++;
  return tabs;
}

/** How many spaces the first step inwards takes. */
function spaceUnit(indents: readonly string[]): number {
  let previous = Infinity;
  for (const indent of indents) {
    const spaces = indent.length - tabsIn(indent);
    if (spaces > previous) return spaces - previous;
    previous = spaces;
  }
  return WIDEST_TAB;
}

/**
 * A line's parent is the nearest line above it with less indent, or the same indent and a lower
 * rank. That ignores shared indent, clamps jumps and keeps equal lines siblings, whatever the unit.
 */
export function depthsOf(lines: readonly Line[]): number[] {
  const indents = lines.map((line) => line.indent);
  const unit = spaceUnit(indents);
  const tabWidth = unit === 1 ? WIDEST_TAB : Math.min(unit, WIDEST_TAB);
  // One space more is a slip, unless the outline is indented by single spaces.
  const bySingleSpaces =
    unit === 1 &&
    new Set(indents.map(tabsIn)).size === 1 &&
    indents.filter((indent) => indent !== indents[0]).length > 1;
  const leastStep = bySingleSpaces ? 1 : 2;
  const ancestors: { width: number; rank: number }[] = [];

  return lines.map(({ indent, rank }) => {
    const width = indent.length + tabsIn(indent) * (tabWidth - 1);
    for (let above = ancestors.at(-1); above; above = ancestors.at(-1)) {
      const step = width - above.width;
      if (step >= leastStep || (step > -leastStep && rank > above.rank)) break;
      ancestors.pop();
    }
    return ancestors.push({ width, rank }) - 1;
  });
}
