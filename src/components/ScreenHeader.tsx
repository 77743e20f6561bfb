import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space } from '../theme';
import { IconButton } from './IconButton';
import { column, useIsTab } from './screenLayout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Text, or an element such as the wordmark. Without it, the screen has no header. */
  title?: ReactNode;
  subtitle?: string;
  actions?: ReactNode;
  /** A pushed screen goes back by itself. `null` hides the arrow. */
  onBack?: (() => void) | null;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = useIsTab();
  const goBack = onBack === undefined && navigation && !isTab ? () => navigation.goBack() : onBack;

  if (!title) return <View style={{ height: top }} />;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={[styles.bar, goBack && styles.barWithArrow]}>
        {goBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <Text role="heading" variant={goBack ? 'subheading' : 'title'} numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.chrome, borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    ...column,
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  barWithArrow: { paddingLeft: space.xs },
  titles: { flex: 1 },
}));
