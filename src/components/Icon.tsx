import { Text } from 'react-native';
import glyphs from '../../assets/icons/glyphs.json';
import { useTheme, type ColorName } from '../theme';
import { ICON_FACE } from '../theme/fonts';

/** To use another of the Material Design Icons, write its name, then run `npm run icons`. */
export type IconName = keyof typeof glyphs;

interface IconProps<Color> {
  name: IconName;
  size?: number;
  color?: Color;
}

/** An icon in a colour from outside the palette, such as a brand's. */
export function Glyph({ name, size = 22, color }: IconProps<string>) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: ICON_FACE, fontSize: size, color, userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

/** Decorative: whatever holds it carries the label. */
export function Icon({ color = 'text', ...props }: IconProps<ColorName>) {
  return <Glyph {...props} color={useTheme().colors[color]} />;
}
