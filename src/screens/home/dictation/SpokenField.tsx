import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput } from 'react-native';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space, typography, useTheme } from '../../../theme';
import type { Dictation } from './useDictation';

const heightOf = (lines: number) => lines * typography.body.lineHeight + 2 * space.md;
const [LEAST_HEIGHT, MOST_HEIGHT] = [heightOf(2), heightOf(8)];
/** Leaves what was understood in view. */
const LIVE_HEIGHT = heightOf(4);

interface SpokenFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  dictation: Dictation;
  readOnly?: boolean;
}

/** Follows the latest words while they are dictated, and is a text field the rest of the time. */
export function SpokenField({ label, placeholder, value, onChange, dictation, readOnly }: SpokenFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);

  if (dictation.busy) {
    return (
      <ScrollView
        ref={scroller}
        scrollEnabled={false}
        style={styles.live}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <Text color={value ? 'text' : 'muted'} style={styles.words}>
          {value || t(dictation.active ? 'home.dictation.listening' : 'home.dictation.transcribing')}
        </Text>
      </ScrollView>
    );
  }
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      value={value}
      readOnly={readOnly}
      onChangeText={onChange}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={[
        styles.words,
        styles.input,
        !!value && contentHeight > LEAST_HEIGHT && { minHeight: Math.min(contentHeight, MOST_HEIGHT) },
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  live: { minHeight: LEAST_HEIGHT, maxHeight: LIVE_HEIGHT },
  words: { ...typography.body, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.md },
  input: {
    minHeight: LEAST_HEIGHT,
    maxHeight: MOST_HEIGHT,
    color: colors.text,
    textAlignVertical: 'top',
    borderRadius: radius.card,
    outlineColor: colors.accent,
  },
}));
