import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { makeStyles, space, typography, useTheme } from '../../theme';
import type { Dictation } from './dictation/useDictation';
import { Understood } from './Understood';

const LINE = typography.body.lineHeight;
const heightOf = (lines: number) => lines * LINE + 2 * space.md;
const [LEAST_HEIGHT, MOST_HEIGHT] = [heightOf(2), heightOf(8)];
/** Leaves what was understood in view. */
const LIVE_LINES = 4;

interface DescriptionCardProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  dictation: Dictation;
  readOnly: boolean;
  header?: ReactNode;
  children?: ReactNode;
}

/** A description and what was understood of it. It follows dictated words, and is a text field otherwise. */
export function DescriptionCard({
  label,
  value,
  onChange,
  dictation,
  header,
  children,
  ...input
}: DescriptionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [focused, setFocused] = useState(false);
  const minHeight = Math.max(LEAST_HEIGHT, value ? Math.min(contentHeight, MOST_HEIGHT) : 0);

  return (
    <Card flush style={[styles.card, focused && styles.focused]}>
      {header}
      {dictation.busy ? (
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
      ) : (
        <TextInput
          {...input}
          multiline
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
          style={[styles.words, styles.input, { minHeight }]}
        />
      )}
      <Understood text={value} />
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderWidth: 1.5, borderColor: colors.card },
  focused: { borderColor: colors.accent },
  live: { minHeight: 2 * LINE, maxHeight: LIVE_LINES * LINE, marginVertical: space.md },
  words: { ...typography.body, paddingHorizontal: space.lg },
  input: {
    maxHeight: MOST_HEIGHT,
    paddingTop: space.md,
    paddingBottom: space.md,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
