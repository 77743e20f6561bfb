import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useJobInput } from '../../data/jobInput';
import { makeStyles, radius, space } from '../../theme';

/** Shows someone who has no quote yet what a description sounds like. */
export function ExampleJob() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text: described, change } = useJobInput();
  if (described !== '') return null;
  const text = t('home.example.text');
  return (
    <View style={styles.example}>
      <Text variant="overline" color="muted" align="center">
        {t('home.example.title')}
      </Text>
      <Text align="center">{t('home.example.quoted', { text })}</Text>
      <Button
        variant="text"
        compact
        icon="arrow-up"
        label={t('home.example.action')}
        onPress={() => change(() => ({ text }))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  example: {
    padding: space.lg,
    paddingBottom: space.xs,
    gap: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.chrome,
  },
}));
