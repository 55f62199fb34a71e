import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, honey, rust, sage, shade } = illustrationColors;

export function FabricStackIllustration() {
  return (
    <Svg width={168} height={120} viewBox="0 0 168 120" aria-hidden>
      <Defs>
        <Pattern id="gingham" width={16} height={16} patternUnits="userSpaceOnUse">
          <Rect width={16} height={16} fill={cream} />
          <Rect width={8} height={16} fill={honey} opacity={0.6} />
          <Rect width={16} height={8} fill={honey} opacity={0.6} />
        </Pattern>
        <Pattern id="dots" width={18} height={18} patternUnits="userSpaceOnUse">
          <Rect width={18} height={18} fill={rust} />
          <Circle cx={4.5} cy={4.5} r={2.4} fill={cream} />
          <Circle cx={13.5} cy={13.5} r={2.4} fill={cream} />
        </Pattern>
      </Defs>
      <Path d="M24 80h132a6 6 0 0 1 6 6v22a6 6 0 0 1-6 6H24a17 17 0 0 1 0-34z" fill={sage} />
      <Path d="M162 97H28" stroke={shade} strokeWidth={2} strokeLinecap="round" />
      <Path
        d="M32 44h116a6 6 0 0 1 6 6v22a6 6 0 0 1-6 6H32a17 17 0 0 1 0-34z"
        fill="url(#dots)"
        transform="rotate(1.5 84 61)"
      />
      <Path
        d="M42 8h96a6 6 0 0 1 6 6v21a6 6 0 0 1-6 6H42a16.5 16.5 0 0 1 0-33z"
        fill="url(#gingham)"
        transform="rotate(-2 84 24)"
      />
    </Svg>
  );
}
