import Svg, { Ellipse, G, Line, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { denim, rust, sage, shade, wood } = illustrationColors;

const BASE_Y = 106;
const SPOOLS = [
  { centerX: 34, topY: 72, color: sage },
  { centerX: 80, topY: 44, color: rust },
  { centerX: 126, topY: 14, color: denim },
];

/** Three spools of thread that rise like the bars of a chart. */
export function SpoolChartIllustration() {
  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Ellipse cx={80} cy={114} rx={74} ry={4} fill={shade} opacity={0.6} />
      {SPOOLS.map(({ centerX, topY, color }) => (
        <G key={centerX} transform={`translate(${centerX} 0)`}>
          <Line y1={topY} y2={BASE_Y} stroke={color} strokeWidth={28} />
          <Line y1={topY} y2={BASE_Y} stroke={shade} strokeWidth={28} strokeDasharray="1.5 4" />
          <Rect x={-19} y={topY - 7} width={38} height={8} rx={3} fill={wood} />
          <Rect x={-19} y={BASE_Y - 1} width={38} height={8} rx={3} fill={wood} />
        </G>
      ))}
    </Svg>
  );
}
