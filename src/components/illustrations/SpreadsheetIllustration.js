import { useTheme } from 'react-native-paper';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, denim, honey, rust, sage, shade, teal } = illustrationColors;

/** A page of a spreadsheet behind two folded fabrics. */
export function SpreadsheetIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={60} r={58} fill={colors.primaryContainer} />
      <G transform="rotate(-6 62 58)">
        <Rect x={20} y={12} width={84} height={94} rx={7} fill={cream} stroke={shade} />
        <Path d="M20 30V19a7 7 0 0 1 7-7h70a7 7 0 0 1 7 7v11z" fill={teal} />
        <Path d="M20 49h84M20 68h84M20 87h84M44 30v76" stroke={shade} />
        <Rect x={26} y={34} width={12} height={11} rx={3} fill={honey} />
        <Rect x={26} y={53} width={12} height={11} rx={3} fill={denim} />
        <Rect x={26} y={72} width={12} height={11} rx={3} fill={rust} />
        <Rect x={26} y={91} width={12} height={11} rx={3} fill={sage} />
        <Path
          d="M52 40h40M52 59h28M52 78h34M52 97h22"
          stroke={shade}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </G>
      <Rect x={88} y={72} width={58} height={21} rx={8} fill={rust} />
      <Path
        d="M99 79v0M111 79v0M123 79v0M135 79v0M105 86v0M117 86v0M129 86v0"
        stroke={cream}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Rect x={80} y={93} width={72} height={21} rx={8} fill={sage} />
      <Path d="M89 103.5h55" stroke={cream} strokeWidth={1.5} strokeDasharray="5 4" />
    </Svg>
  );
}
