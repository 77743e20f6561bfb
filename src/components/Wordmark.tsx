import { View } from 'react-native';
import { ChalkLine } from './ChalkLine';
import { Stack } from './Stack';
import { Text } from './Text';

export function Wordmark({ size = 24 }: { size?: number }) {
  return (
    <Stack row>
      <View>
        <Text
          role="heading"
          variant="title"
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
