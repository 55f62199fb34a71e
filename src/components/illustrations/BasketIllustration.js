import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, denim, rust, sage, shade, teal, wood } = illustrationColors;

/** A basket with two rolls of fabric, and a button beside it. */
export function BasketIllustration() {
  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Ellipse cx={82} cy={114} rx={64} ry={4} fill={shade} opacity={0.6} />
      <Path d="M36 58C36-10 120-10 120 58" fill="none" stroke={wood} strokeWidth={6} />
      <G transform="rotate(-12 62 60)">
        <Rect x={50} y={22} width={26} height={50} rx={7} fill={rust} />
        <Path
          d="M57 31v0M69 31v0M63 39v0M57 47v0M69 47v0"
          stroke={cream}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
      <G transform="rotate(12 92 60)">
        <Rect x={79} y={27} width={26} height={46} rx={7} fill={denim} />
        <Path d="M79 37h26M79 45h26M79 53h26" stroke={cream} strokeWidth={2.5} />
      </G>
      <Path d="M28 62h100l-9 43a10 10 0 0 1-10 8H47a10 10 0 0 1-10-8z" fill={wood} />
      <Path
        d="M33 84h90M36 98h84M50 66l4 46M69 66l1 46M87 66l-1 46M106 66l-4 46"
        stroke={shade}
        strokeWidth={2}
      />
      <Rect x={22} y={56} width={112} height={16} rx={7} fill={sage} />
      <Path d="M30 64h97" stroke={cream} strokeWidth={1.5} strokeDasharray="5 4" />
      <Circle cx={132} cy={99} r={15} fill={teal} />
      <Circle cx={132} cy={99} r={10.5} fill="none" stroke={shade} strokeWidth={2} />
      <Path
        d="M129 96v0M135 96v0M129 102v0M135 102v0"
        stroke={cream}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
