import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { Modal as Dialog } from 'react-native-paper';
import { makeStyles, radius, space } from '../theme';
import { Button } from './Button';
import { useDialogs } from './dialogs';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

/** Shows what `ask` and `confirm` ask. Each sheet has its own: iOS opens a modal only from the topmost one. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const question = useDialogs((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!question) return null;
  const { title, message, icon, tone, choices, cancelLabel = t('common.cancel'), answer } = question;
  const dismiss = () => answer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <Dialog
        visible
        onDismiss={dismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Stack align="center" gap="sm">
            {icon && <IconDisc icon={icon} tone={tone} size={56} />}
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {!!message && (
              <Text color="muted" align="center">
                {message}
              </Text>
            )}
          </Stack>
          <Stack gap="sm">
            {choices.map(({ value, label, variant }) => (
              <Button key={value} label={label} variant={variant} onPress={() => answer(value)} />
            ))}
            <Button
              label={cancelLabel}
              variant={choices.length > 1 ? 'text' : 'secondary'}
              onPress={dismiss}
            />
          </Stack>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: space.xl, gap: space.xl },
}));
