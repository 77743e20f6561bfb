import { Image, StyleSheet, View, type ImageProps, type ViewProps } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useMediaUri } from '../../../data/media';
import { makeStyles, radius } from '../../../theme';

interface PhotoProps extends ViewProps, Pick<ImageProps, 'resizeMode'> {
  photoKey: string;
  label: string;
}

/** A site photo in a frame whose size `style` gives. Children are drawn over it. */
export function Photo({ photoKey, label, resizeMode = 'cover', style, children }: PhotoProps) {
  const styles = useStyles();
  const { uri, failed } = useMediaUri(photoKey);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={failed ? 'image-off-outline' : 'image-outline'} color="muted" />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
}));
