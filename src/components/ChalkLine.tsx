import { View, type DimensionValue } from 'react-native';
import { useTheme, type ColorName } from '../theme';

interface ChalkLineProps {
  width?: DimensionValue;
  thickness?: number;
  color?: ColorName;
}

/** The mark: a taut line between two pins. */
export function ChalkLine({ width, thickness = 2, color = 'action' }: ChalkLineProps) {
  const ink = useTheme().colors[color];
  const pin = {
    width: thickness * 4,
    height: thickness * 4,
    borderRadius: thickness * 2,
    borderWidth: thickness,
    borderColor: ink,
  };
  return (
    <View style={{ width, flexDirection: 'row', alignItems: 'center' }}>
      <View style={pin} />
      <View style={{ flex: 1, height: thickness, backgroundColor: ink }} />
      <View style={pin} />
    </View>
  );
}
