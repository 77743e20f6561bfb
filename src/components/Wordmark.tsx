import { View } from 'react-native';
import type { ColorName } from '../theme';
import { ChalkLine } from './ChalkLine';
import { Stack } from './Stack';
import { Text } from './Text';

export function Wordmark({ size = 24, color }: { size?: number; color?: ColorName }) {
  return (
    <Stack row>
      <View>
        <Text
          role="heading"
          variant="title"
          color={color}
          allowFontScaling={false}
          style={{
            fontSize: size,
            lineHeight: size * 1.1,
            letterSpacing: -size / 40,
            paddingHorizontal: size / 12,
          }}
        >
          Cordeau
        </Text>
        <ChalkLine thickness={Math.round(size / 14)} />
      </View>
    </Stack>
  );
}
