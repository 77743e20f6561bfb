import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../data/online';
import { useSession } from '../data/session';
import { useSyncStatus } from '../data/unsentWork';
import { size, space, useTheme } from '../theme';
import { tintOf, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { column } from './screenLayout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Notice {
  text: string;
  icon: IconName;
  tone: Tone;
}

/** The most pressing thing to say. A write that is simply on its way is not worth a word. */
function useNotice(): Notice | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { deviceFull, refused, conflicts, delayed } = useSyncStatus();
  if (deviceFull) return { text: t('sync.notice.deviceFull'), icon: 'cellphone-remove', tone: 'danger' };
  if (refused > 0)
    return {
      text: t('sync.notice.refused', { count: refused }),
      icon: 'alert-circle-outline',
      tone: 'danger',
    };
  if (conflicts > 0) return { text: t('sync.notice.conflict'), icon: 'call-split', tone: 'warning' };
  if (delayed > 0) {
    const text = t(online ? 'sync.notice.delayed' : 'sync.notice.offlineWith', { count: delayed });
    return { text, icon: 'cloud-clock-outline', tone: 'warning' };
  }
  return online ? null : { text: t('sync.notice.offline'), icon: 'cloud-off-outline', tone: 'neutral' };
}

function AccountNotice() {
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const notice = useNotice();
  // During a signature the phone is in the client's hands.
  if (!notice || route?.name === 'UnsentWork' || route?.name === 'SignQuote') return null;

  const { text, icon, tone } = notice;
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View role="status" aria-live="polite" style={{ backgroundColor: colors[tintOf(tone)] }}>
      {navigation ? (
        <Touchable style={styles.strip} onPress={() => navigation.navigate('UnsentWork')}>
          {content}
          <Icon name="chevron-right" size={18} color={tone} />
        </Touchable>
      ) : (
        <View style={styles.strip}>{content}</View>
      )}
    </View>
  );
}

export const SyncNotice = () => (useSession().status === 'signedIn' ? <AccountNotice /> : null);

const styles = StyleSheet.create({
  strip: {
    ...column,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  text: { flex: 1 },
});
