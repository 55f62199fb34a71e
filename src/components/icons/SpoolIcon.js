import Svg, { Path } from 'react-native-svg';

export function SpoolIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M5 4h14M5 20h14M8 4v16M16 4v16M8 9.5l8-2M8 13l8-2M8 16.5l8-2"
        fill="none"
        stroke={color}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
