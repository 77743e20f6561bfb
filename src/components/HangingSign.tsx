import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

/** A site sign hung on the chalk line: the drawing of every empty screen. */
export function HangingSign({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={200}
        height={112}
        fill="none"
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={60} y={38} width={80} height={70} rx={14} fill={colors.card} stroke={colors.text} />
        <Path d="M80 20v28M120 20v28" stroke={colors.text} />
        <Path d="M14 9l66 11h40l66-11" stroke={colors.action} strokeWidth={3} />
        <Circle cx={8} cy={8} r={5} stroke={colors.action} strokeWidth={3} />
        <Circle cx={192} cy={8} r={5} stroke={colors.action} strokeWidth={3} />
        <Path d="M36 66h10M28 78h18M154 72h16M154 84h8" stroke={colors.outline} strokeWidth={2} />
      </Svg>
      <View style={styles.face}>
        <Icon name={icon} size={36} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ face: { position: 'absolute', top: 58, alignSelf: 'center' } });
