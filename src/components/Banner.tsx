import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { makeStyles, radius, space, tintOf, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  money: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Action[];
  /** Spoken as soon as it appears. */
  alert?: boolean;
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon,
  actions = [],
  alert = tone === 'danger',
  children,
}: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  // iOS has no live regions.
  useEffect(() => {
    if (alert && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  }, [alert, title, message]);

  return (
    <View
      role={alert ? 'alert' : undefined}
      aria-live={alert ? 'assertive' : undefined}
      style={[styles.banner, { backgroundColor: colors[tintOf(tone)] }]}
    >
      <Stack row align="flex-start">
        <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={20} color={tone} />
        <Stack grow gap="xs">
          {!!title && (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="small">{message}</Text>}
          {children}
        </Stack>
      </Stack>
      {actions.length > 0 && (
        <Stack row wrap gap="sm">
          {actions.map((action) => (
            <Button key={action.label} {...action} compact variant="secondary" style={styles.action} />
          ))}
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    padding: space.md,
    gap: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  action: { flexGrow: 1 },
}));
