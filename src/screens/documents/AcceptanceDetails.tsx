import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { parisDay } from '../../../core/calendar/days';
import { choicesOffered } from '../../../core/documents/quote/approval';
import type { Acceptance } from '../../../core/records/issuedQuote';
import { Badge } from '../../components/Badge';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMediaUri } from '../../data/media';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles, radius, size, space } from '../../theme';

export function AcceptanceDetails({ acceptance }: { acceptance: Acceptance }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { longDay } = useFormat();
  const { uri } = useMediaUri(acceptance.signatureKey);
  const ticked = choicesOffered(acceptance.snapshot).filter(({ name }) => acceptance[name]);
  return (
    <>
      <Stack row>
        <View style={styles.paper}>
          {!!uri && (
            <Image
              source={{ uri }}
              aria-label={t('documents.sign.title')}
              resizeMode="contain"
              style={styles.ink}
            />
          )}
        </View>
        <Stack grow gap="none">
          <Text variant="strong">{t('documents.progress.signedBy', { name: acceptance.signerName })}</Text>
          <Text variant="small" color="muted">
            {t('documents.progress.signedOn', { day: longDay(parisDay(acceptance.signedAt)) })}
          </Text>
        </Stack>
      </Stack>
      {ticked.length > 0 && (
        <Stack row wrap gap="sm">
          {ticked.map(({ name }) => (
            <Badge key={name} icon="check" tone="neutral" label={t(`documents.sign.${name}`)} />
          ))}
        </Stack>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    width: 2 * size.button,
    height: size.button,
    padding: space.xs,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  ink: { flex: 1 },
}));
