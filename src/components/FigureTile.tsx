import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

/** The most characters of the larger figure that fit half a small phone. */
const SHORT_FIGURE = 11;
const LEAST_WIDTH = 150;

interface FigureTileProps {
  label: string;
  value: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Two fit side by side in a `<Stack row wrap>`. With large text each takes a line, so that no figure breaks. */
export function FigureTile({ label, value, detail, icon, tone = 'accent', onPress }: FigureTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis: LEAST_WIDTH * fontScale }]}>
      {icon && (
        <Stack row justify="space-between">
          <IconDisc icon={icon} tone={tone} size={32} />
          {onPress && <Icon name="chevron-right" size={20} color="muted" />}
        </Stack>
      )}
      <Stack gap="none">
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text
          variant={value.length > SHORT_FIGURE ? 'figureSmall' : 'figureMedium'}
          color={tone === 'money' ? 'money' : 'text'}
          style={styles.figure}
        >
          {value}
        </Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', gap: space.sm, paddingHorizontal: space.md },
  figure: { lineHeight: space.section },
});
