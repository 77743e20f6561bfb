import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, radius, size, space, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  value: string;
  onChange: (query: string) => void;
  /** What a screen reader says; "Search" unless given. */
  label?: string;
  placeholder?: string;
}

export function SearchBox({ value, onChange, label, placeholder }: SearchBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const name = label ?? t('common.search');
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={name}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder ?? name}
        placeholderTextColor={colors.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name="magnify" color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.field,
    paddingHorizontal: size.field,
    ...typography.input,
    color: colors.text,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineColor: colors.accent,
  },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
}));
