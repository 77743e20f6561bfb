import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENTS } from '../../../core/business/accents';
import { businessSchema } from '../../../core/records/business';
import { IDENTIFIER_INPUT } from '../../components/fields/inputKinds';
import { TextField } from '../../components/fields/TextField';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { makeStyles, radius, size } from '../../theme';

const NAMES = Object.keys(ACCENTS) as (keyof typeof ACCENTS)[];

const colourIn = (typed: string) =>
  businessSchema.shape.accentHex.safeParse(typed.trim().toUpperCase().replace(/^#?/, '#')).data;

export function AccentPicker({ value, onChange }: { value: string; onChange: (accentHex: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function choose(text: string) {
    const colour = colourIn(text);
    setTyped(text);
    setError(undefined);
    if (colour) onChange(colour);
  }

  return (
    <>
      <Stack row wrap gap="none" role="radiogroup" aria-label={t('business.branding.accent')}>
        {NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`business.accents.${name}`)}
            aria-checked={ACCENTS[name] === value}
            style={styles.cell}
            onPress={() => choose(ACCENTS[name])}
          >
            <View style={[styles.ring, ACCENTS[name] === value && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: ACCENTS[name] }]} />
            </View>
          </Touchable>
        ))}
      </Stack>
      <TextField
        label={t('business.branding.colourCode')}
        hint={t('business.branding.readable')}
        {...IDENTIFIER_INPUT}
        value={typed ?? value}
        onChange={choose}
        onBlur={() => setError(colourIn(typed ?? value) ? undefined : 'invalidColour')}
        error={error}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { width: '20%', height: size.button, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: size.field,
    height: size.field,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.border },
}));
