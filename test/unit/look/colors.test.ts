import { colord } from 'colord';
import { HUES, SCHEME_COLORS, shadeOf } from '../../../src/theme/colors';

const IMPORTED = ['#000000', '#ffffff', '#ff0', '#0000FF', '#808080', '#12345600'];

test.each(['light', 'dark'])('text and list colours reach 4.5:1 on every %s surface', (scheme) => {
  const { canvas, panel, raised, ink, inkSoft, inkQuiet, actionInk, danger, onColor } = SCHEME_COLORS[scheme];
  const lists = [...Object.values(HUES).map((hue) => hue.dark), ...IMPORTED].map((stored) =>
    shadeOf(stored, scheme),
  );
  const faint = [ink, inkSoft, inkQuiet, actionInk, danger, ...lists].filter((color) =>
    [canvas, panel, raised, onColor].some((surface) => colord(color).contrast(surface) < 4.5),
  );
  expect(faint).toEqual([]);
});
