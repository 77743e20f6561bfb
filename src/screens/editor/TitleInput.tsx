import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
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
  const [textHeight, setTextHeight] = useState(0);
  return (
    <View>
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
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        // With a fixed height, iOS would never report that the text has grown.
        style={[styles.input, { minHeight: Math.max(size.header, textHeight) }]}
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
  pencil: {
    position: 'absolute',
    right: space.lg,
    height: size.header,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
