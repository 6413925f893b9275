const WIDEST_TAB = 4;

const tabsIn = (indent: string): number => (indent.includes('\t') ? indent.split('\t').length - 1 : 0);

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
 * A line's parent is the nearest line above it with less indent. That ignores shared indent,
 * clamps jumps and keeps equal indents siblings, whatever the unit.
 */
export function depthsOf(indents: readonly string[]): number[] {
  const unit = spaceUnit(indents);
  const tabWidth = unit === 1 ? WIDEST_TAB : Math.min(unit, WIDEST_TAB);
  // One space more is a slip, unless the outline is indented by single spaces.
  const leastStep = unit === 1 && new Set(indents.map(tabsIn)).size === 1 ? 1 : 2;
  const ancestors: number[] = [];

  return indents.map((indent) => {
    const width = indent.length + tabsIn(indent) * (tabWidth - 1);
    while (width - (ancestors.at(-1) ?? -Infinity) < leastStep) ancestors.pop();
    return ancestors.push(width) - 1;
  });
}
