import { tintsOf, useTheme } from '@/theme';
import { Circle, Path, Svg } from 'react-native-svg';
import { CHECK_SIZE, columnX, CORNER_RADIUS } from './geometry';

const RIM = CHECK_SIZE / 2;
const RING_RADIUS = RIM - 1.25;
const DOTS_IN_RING = 12;

interface Props {
  depth: number;
  lastColumn: number;
  color: string;
  /** The heights at which the line starts, and of the checkbox's centre. */
  from: number;
  to: number;
}

/** The line and the checkbox of a task that is not there yet. */
export function DottedLine({ depth, lastColumn, color, from, to }: Props) {
  const { vivid } = tintsOf(color, useTheme().scheme);
  const x = columnX(Math.min(depth - 1, lastColumn));
  const centre = columnX(Math.min(depth, lastColumn));
  const drop = to - from;
  const end = centre - RIM - 2;
  const bend = Math.min(CORNER_RADIUS, end - x);
  const turn = bend > 0 ? `V${drop - bend}q0 ${bend} ${bend} ${bend}H${end}` : `V${drop - RIM - 2}`;
  return (
    <Svg
      width={centre + RIM + 1}
      height={drop + RIM + 1}
      fill="none"
      stroke={vivid}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeDasharray={`0.1 ${(2 * Math.PI * RING_RADIUS) / DOTS_IN_RING - 0.1}`}
      style={{ position: 'absolute', left: 0, top: from }}
    >
      {depth > 0 && <Path d={`M${x} 2${turn}`} />}
      <Circle cx={centre} cy={drop} r={RING_RADIUS} />
    </Svg>
  );
}
