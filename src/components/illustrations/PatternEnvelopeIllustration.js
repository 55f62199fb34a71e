import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, denim, honey, rust, sage, shade, wood } = illustrationColors;

/** A pattern envelope with a dress on it, in front of a bodice piece. */
export function PatternEnvelopeIllustration() {
  return (
    <Svg width={176} height={132} viewBox="0 0 160 120" aria-hidden>
      <G transform="rotate(8 116 64)" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M84 34q20 0 22-18l26 8q-6 28 14 32l-6 52H84z" fill={wood} />
        <Path
          d="M84 39q21 0 25-17l17 6q-4 26 14 32l-5 43H84"
          fill="none"
          stroke={cream}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Path
          d="M112 54v36M108 59l4-5 4 5M108 85l4 5 4-5"
          fill="none"
          stroke={denim}
          strokeWidth={1.8}
        />
      </G>
      <G transform="rotate(-6 54 60)">
        <Rect x={17} y={11} width={78} height={102} rx={6} fill={shade} />
        <Rect x={15} y={8} width={78} height={102} rx={6} fill={sage} />
        <Rect x={21} y={26} width={66} height={78} rx={3} fill={cream} />
        <Rect x={22} y={15} width={32} height={4} rx={2} fill={cream} />
        <Circle cx={82} cy={17} r={4} fill={cream} />
        <Path
          d="M47 35q7 8 14 0l12 9-5 7-5-3-2 13 15 33q-22 7-44 0l15-33-2-13-5 3-5-7z"
          fill={rust}
        />
        <Rect x={46} y={58} width={16} height={4} rx={1} fill={honey} />
        <Path d="M50 68l-5 23M58 68l5 23" stroke={shade} strokeWidth={1.5} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
