import Svg, { Circle } from 'react-native-svg';

export function SewingButtonIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle cx={12} cy={12} r={9} fill="none" stroke={color} strokeWidth={2} />
      <Circle cx={9.5} cy={9.5} r={1.4} fill={color} />
      <Circle cx={14.5} cy={9.5} r={1.4} fill={color} />
      <Circle cx={9.5} cy={14.5} r={1.4} fill={color} />
      <Circle cx={14.5} cy={14.5} r={1.4} fill={color} />
    </Svg>
  );
}
