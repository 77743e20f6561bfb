import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme';

interface StackProps extends ViewProps {
  /** Side by side and centred, in place of one under the other. */
  row?: boolean;
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ row, gap = 'md', align, justify, wrap, grow, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}
