import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { space, useTheme } from '../theme';

const steps = (length: number) =>
  Array.from({ length: Math.ceil(length / space.grid) }, (_, index) => (index + 0.5) * space.grid + 0.5);

/** The drawing paper behind every screen. */
export const GridBackground = memo(function GridBackground() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const lines = [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={lines.join('')} stroke={colors.grid} />
      </Svg>
    </View>
  );
});
