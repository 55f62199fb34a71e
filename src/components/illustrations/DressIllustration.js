import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, honey, rust, shade, wood } = illustrationColors;

export function DressIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width={160} height={120} viewBox="0 0 160 120" aria-hidden>
      <Circle cx={80} cy={62} r={56} fill={colors.primaryContainer} />
      <Path
        d="M74 11a6 6 0 1 1 9 5c-2 1-3 2-3 6M56 34l24-12 24 12"
        fill="none"
        stroke={wood}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M69 26q11 17 22 0l12 5 9 15-10 6-6-7-3 19 19 44q-32 12-64 0l19-44-3-19-6 7-10-6 9-15z"
        fill={rust}
      />
      <Path d="M73 69l-9 43 5 1zM87 69l9 43-5 1z" fill={shade} />
      <Path d="M66.5 61h27l1 7h-29z" fill={honey} />
      <Path
        d="M53 102q27 10 54 0"
        fill="none"
        stroke={cream}
        strokeWidth={1.5}
        strokeDasharray="3 4"
        strokeLinecap="round"
      />
      <Circle cx={80} cy={42} r={1.8} fill={cream} />
      <Circle cx={80} cy={49} r={1.8} fill={cream} />
      <Circle cx={80} cy={56} r={1.8} fill={cream} />
    </Svg>
  );
}
