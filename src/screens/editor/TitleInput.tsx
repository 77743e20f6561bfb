import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { quoteContentSchema } from '../../../core/records/quote';
import { Icon } from '../../components/Icon';
import { makeStyles, radius, size, space, typography, useTheme } from '../../theme';

const LONGEST_TITLE = quoteContentSchema.shape.title.maxLength ?? undefined;

interface TitleInputProps {
  value: string;
  locked: boolean;
  onChange: (title: string) => void;
}

/** Reads as the quote's heading, and is edited in place. */
export function TitleInput({ value, locked, onChange }: TitleInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      {/* An unseen copy gives the field the height of its words. */}
      <Text aria-hidden style={[styles.input, styles.unseen]}>
        {value || ' '}
      </Text>
      <TextInput
        aria-label={t('editor.quoteTitle')}
        aria-disabled={locked}
        readOnly={locked}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        maxLength={LONGEST_TITLE}
        placeholder={t(locked ? 'common.untitledQuote' : 'editor.quoteTitlePrompt')}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={(title) => onChange(title.replace(/\n/g, ' '))}
        style={[styles.input, StyleSheet.absoluteFill]}
      />
      {!locked && (
        <View style={styles.pencil}>
          <Icon name="pencil-outline" size={20} color="muted" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    ...typography.subheading,
    color: colors.text,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    paddingLeft: space.lg,
    paddingRight: size.field,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    outlineColor: colors.accent,
  },
  unseen: { minHeight: size.header, opacity: 0 },
  pencil: {
    position: 'absolute',
    right: space.lg,
    height: size.header,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
