import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../theme/colors';

const { cream, honey, rust, shade, teal, wood } = illustrationColors;

function renderButton(color, transform) {
  return (
    <G transform={transform}>
      <Circle r={25} fill={color} />
      <Circle r={18} fill="none" stroke={shade} strokeWidth={2.5} />
      <Path
        d="M-6-6h.01M6-6h.01M-6 6h.01M6 6h.01"
        stroke={cream}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </G>
  );
}

export function NotionsIllustration() {
  return (
    <Svg width={168} height={120} viewBox="0 0 168 120" aria-hidden>
      <Path
        d="M96 44c22-2 22-24 38-24 15 0 14 22 2 20-10-2 2-24 24-20"
        fill="none"
        stroke={rust}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={48} y={22} width={50} height={80} rx={4} fill={rust} />
      <Path
        d="M48 36l50-6M48 48l50-6M48 60l50-6M48 72l50-6M48 84l50-6M48 96l50-6"
        stroke={shade}
        strokeWidth={2}
      />
      <Rect x={40} y={10} width={66} height={14} rx={5} fill={wood} />
      <Rect x={40} y={100} width={66} height={14} rx={5} fill={wood} />
      {renderButton(teal, 'translate(136 89) rotate(12)')}
      {renderButton(honey, 'translate(20 98) scale(0.64)')}
    </Svg>
  );
}
