// The app's mark, on a 100-unit square: a ticked parent whose line drops and curves into two leaves.

const LINE_WIDTH = 5.2;
const PARENT = { x: 32, y: 31, radius: 16 };
const CURVE = 14;
const LEAVES = [
  { x: 54, y: 58, width: 27, height: 21 },
  { x: 54, y: 82.5, width: 19, height: 14.5 },
];

/** The line runs on as the leaf's lower edge. */
function branch({ x, y, width, height }) {
  const round = height - 2;
  const turn = (radius, across, down) => `a${radius} ${radius} 0 0 0 ${across * radius} ${down * radius}`;
  const line = `M${PARENT.x} ${PARENT.y}V${y - CURVE}${turn(CURVE, 1, 1)}H${x}`;
  const leaf = `M${x} ${y}h${width - round}${turn(round, 1, -1)}V${y - height}H${x + round}${turn(round, -1, 1)}z`;
  const at = (across, up) => `${(x + width * across).toFixed(1)} ${(y - height * up).toFixed(1)}`;
  const vein = `M${at(0.13, 0.1)}Q${at(0.42, 0.6)} ${at(0.8, 0.76)}Q${at(0.5, 0.42)} ${at(0.13, 0.1)}`;
  return `<path d="${line}" fill="none"/><path d="${leaf}"/><path d="${vein}" fill="#000" stroke="none"/>`;
}

/** SVG elements. The tick is a hole, so one flat `paint` gives the monochrome forms too. */
const sprig = (paint) => `<mask id="sprig" stroke-linecap="round" stroke-linejoin="round">
  <g fill="#fff" stroke="#fff" stroke-width="${LINE_WIDTH}">${LEAVES.map(branch).join('')}</g>
  <circle cx="${PARENT.x}" cy="${PARENT.y}" r="${PARENT.radius}" fill="#fff"/>
  <path d="M${PARENT.x - 7} ${PARENT.y + 0.5}l5 5 9.2-10" fill="none" stroke="#000" stroke-width="4.4"/>
</mask>
<rect width="100" height="100" fill="${paint}" mask="url(#sprig)"/>`;

module.exports = { PARENT, sprig };
