import { toByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { hasEnoughInk } from '../../../core/documents/signature';
import type { MediaFile } from '../../../core/records/media';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/fields/TextField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services';
import type { Drawing, SignaturePadHandle } from '../../services/documents/types';
import { makeStyles, radius, space, useTheme } from '../../theme';

interface SignatureFieldProps {
  /** A signature that was drawn before this pad opened shows in its place, until it is cleared. */
  pngBase64?: string;
  /** After each stroke: the PNG, or `null` while there is too little ink to be a signature. */
  onChange: (signature: MediaFile | null) => void;
  /** Lets the screen stop scrolling while a finger is down. */
  onDrawingChange?: (isDrawing: boolean) => void;
  error?: string;
}

export function SignatureField({ pngBase64, onChange, onDrawingChange, error }: SignatureFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { SignaturePad } = useServices();
  const pad = useRef<SignaturePadHandle>(null);
  const [ink, setInk] = useState<'none' | 'little' | 'enough'>('none');
  const isRestored = ink === 'none' && !!pngBase64;

  function takeDrawing({ strokes, pngUri }: Drawing) {
    const isSignature = hasEnoughInk(strokes);
    onDrawingChange?.(false);
    setInk(isSignature ? 'enough' : 'little');
    onChange(isSignature ? { bytes: toByteArray(pngUri.replace(/^.*,/, '')), type: 'image/png' } : null);
  }

  function clear() {
    pad.current?.clear();
    setInk('none');
    onChange(null);
  }

  return (
    <Stack gap="xs">
      <View
        role="img"
        aria-label={t('documents.signature.pad')}
        style={[styles.pad, !!error && styles.wrong]}
      >
        <View style={styles.baseline} />
        {isRestored ? (
          <Image
            source={{ uri: `data:image/png;base64,${pngBase64}` }}
            resizeMode="contain"
            style={styles.restored}
          />
        ) : (
          <SignaturePad
            ref={pad}
            inkColor={colors.ink}
            onStrokeStart={() => onDrawingChange?.(true)}
            onStrokeEnd={takeDrawing}
          />
        )}
      </View>
      <Stack row>
        <Stack grow>
          {error ? (
            <FieldError error={error} />
          ) : (
            <Text variant="small" color="muted">
              {t(`documents.signature.${isRestored ? 'enough' : ink}`)}
            </Text>
          )}
        </Stack>
        <Button label={t('documents.signature.clear')} icon="eraser" variant="text" compact onPress={clear} />
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    height: 180,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  restored: { flex: 1, margin: space.xxl },
  wrong: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: space.xxl,
    right: space.xxl,
    bottom: space.grid,
    height: 1,
    opacity: 0.2,
    backgroundColor: colors.ink,
  },
}));
