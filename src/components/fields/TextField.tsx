import type { ParseKeys } from 'i18next';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, radius, size, space, typography, useTheme } from '../../theme';
import { Stack } from '../Stack';
import { Text } from '../Text';

type InputOptions = Pick<
  TextInputProps,
  | 'aria-label'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'selectTextOnFocus'
>;

export interface FieldProps<Value> extends InputOptions {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** A schema's message: a key of `validation`, or a whole key such as `business.badIban`. */
  error?: string;
  hint?: string;
  optional?: boolean;
  /** A unit, shown inside the field. */
  suffix?: string;
  /** The least height of a multiline field. */
  lines?: number;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

/** A multiline field grows with its text up to here, then scrolls. */
const MOST_LINES = 10;
const heightOf = (lines: number) => (lines + 1) * typography.body.lineHeight + space.xs;

export function FieldError({ error }: { error: string }) {
  const { t } = useTranslation();
  const keys = [`validation.${error}`, error] as ParseKeys[];
  return (
    <Text role="alert" variant="small" color="danger">
      {/^[\w.]+$/.test(error) ? t([...keys, 'validation.invalid']) : error}
    </Text>
  );
}

export function TextField({
  label,
  onChange,
  onFocus,
  onBlur,
  error,
  hint,
  optional,
  suffix,
  lines = 3,
  disabled,
  grow,
  ...input
}: FieldProps<string>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [textHeight, setTextHeight] = useState(0);
  const grown = {
    minHeight: Math.max(heightOf(lines), Math.min(textHeight, heightOf(MOST_LINES))),
    maxHeight: heightOf(Math.max(lines, MOST_LINES)),
  };
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label" aria-hidden>
        {label}
        {optional && <Text variant="small" color="muted">{` · ${t('common.optional')}`}</Text>}
      </Text>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          {...input}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          onContentSizeChange={
            input.multiline ? ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height) : undefined
          }
          readOnly={disabled}
          aria-disabled={disabled}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          style={[
            styles.input,
            input.multiline && [styles.multiline, grown],
            !!suffix && styles.beforeSuffix,
            focused && styles.focused,
            !!error && styles.invalid,
            disabled && styles.disabled,
          ]}
        />
        {!!suffix && (
          <Text aria-hidden variant="label" color="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {error ? (
        <FieldError error={error} />
      ) : (
        !!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { justifyContent: 'center' },
  input: {
    ...typography.input,
    width: '100%',
    minHeight: size.field,
    paddingLeft: space.md,
    paddingRight: space.md,
    color: colors.text,
    backgroundColor: colors.field,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  multiline: {
    paddingTop: space.md,
    paddingBottom: space.md,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.chrome },
  beforeSuffix: { paddingRight: space.section },
  suffix: { position: 'absolute', right: space.md, pointerEvents: 'none' },
}));
