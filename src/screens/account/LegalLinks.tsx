import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services';
import { size, space } from '../../theme';

export function LegalLinks() {
  const { t } = useTranslation();
  const { legalUrls, links } = useServices();
  return (
    <Stack row wrap justify="center" gap="none">
      {(['terms', 'privacy'] as const).map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => links.open(legalUrls[page]).catch(toast.error)}
        >
          <Text variant="caption" color="muted" style={styles.label}>
            {t(`account.legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.md },
  label: { textDecorationLine: 'underline' },
});
