import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { toast } from '../../components/toast';
import { useBusinessActions, type BusinessFile } from '../../data/business';
import { useMediaUri } from '../../data/media';
import { makeStyles, radius, space } from '../../theme';
import { UploadNotice } from './UploadNotice';

const ICONS: Record<BusinessFile, IconName> = {
  logo: 'image-outline',
  signature: 'draw',
  certificate: 'shield-check-outline',
};

interface BusinessFileFieldProps {
  kind: BusinessFile;
  fileKey: string | null;
  onChoose: () => void;
}

/** The logo, signature or insurance certificate: what is there, and buttons to change or remove it. */
export function BusinessFileField({ kind, fileKey, onChoose }: BusinessFileFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setFile } = useBusinessActions();
  const { uri } = useMediaUri(kind === 'certificate' ? null : fileKey);
  const removeLabel = t(`business.files.${kind}.remove`);

  async function remove() {
    const question = {
      title: removeLabel,
      message: t('business.files.keptOnIssued'),
      confirmLabel: t('common.remove'),
    };
    if (await confirm({ ...question, destructive: true })) await setFile(kind, null);
  }

  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <View style={[styles.thumbnail, !!fileKey && styles.present, !!uri && styles.paper]}>
          {uri ? (
            <Image
              source={{ uri }}
              resizeMode="contain"
              aria-label={t(`business.files.${kind}.name`)}
              style={styles.image}
            />
          ) : (
            <Icon name={ICONS[kind]} size={28} color={fileKey ? 'money' : 'muted'} />
          )}
        </View>
        <Button
          grow
          compact
          variant="tonal"
          label={t(`business.files.${kind}.${fileKey ? 'replace' : 'add'}`)}
          onPress={onChoose}
        />
        {!!fileKey && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={removeLabel}
            onPress={() => void remove().catch(toast.error)}
          />
        )}
      </Stack>
      <UploadNotice fileKey={fileKey} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: {
    width: 88,
    height: 56,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.neutralTint,
  },
  present: { backgroundColor: colors.moneyTint },
  paper: { backgroundColor: colors.paper },
  image: { width: '100%', height: '100%' },
}));
