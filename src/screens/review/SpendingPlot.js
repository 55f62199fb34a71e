import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect } from 'react-native-svg';

export const PLOT_HEIGHT = 136;
/** The gridlines from top to bottom, as fractions of the axis maximum. */
export const GRIDLINE_FRACTIONS = [1, 0.5, 0];

const GRIDLINE_WIDTH = 1;
const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS = 4;
// Marks the position of a month whose total is 0.
const MIN_BAR_HEIGHT = 2;

/** Draws the gridlines and one bar for each of `months`, behind the contents of its parent. */
export function SpendingPlot({ months, axisMaximum, highlightedIndex }) {
  const { colors, dark } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / months.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  // In the dark theme, `primary` is too close to `primaryMuted`.
  const highlightColor = dark ? colors.primaryText : colors.primary;

  function renderGridline(fraction) {
    const y = (1 - fraction) * PLOT_HEIGHT + GRIDLINE_WIDTH / 2;
    return (
      <Line
        key={fraction}
        x2={width}
        y1={y}
        y2={y}
        stroke={colors.outline}
        strokeWidth={GRIDLINE_WIDTH}
        strokeDasharray="4 3"
      />
    );
  }

  function renderBar({ index, total }) {
    const barHeight = Math.max(MIN_BAR_HEIGHT, (Number(total) / axisMaximum) * PLOT_HEIGHT);
    return (
      <Rect
        key={index}
        x={(index + 0.5) * columnWidth - barWidth / 2}
        y={PLOT_HEIGHT - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(BAR_RADIUS, barHeight / 2)}
        fill={index === highlightedIndex ? highlightColor : colors.primaryMuted}
      />
    );
  }

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={width} height={PLOT_HEIGHT + GRIDLINE_WIDTH}>
        {GRIDLINE_FRACTIONS.map(renderGridline)}
        {months.map(renderBar)}
      </Svg>
    </View>
  );
}
