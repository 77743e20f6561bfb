import type { ParseKeys } from 'i18next';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, size, space, typography } from '../../theme';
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
  /** The height of a multiline field. */
  lines?: number;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  ref?: Ref<NativeInput>;
}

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
  const tall = { minHeight: lines * typography.body.lineHeight + 2 * space.md };
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label" aria-hidden>
        {label}
        {optional && <Text variant="small" color="muted">{` · ${t('common.optional')}`}</Text>}
      </Text>
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          {...input}
          onChangeText={onChange}
          error={!!error}
          disabled={disabled}
          outlineStyle={styles.outline}
          style={input.multiline ? tall : styles.singleLine}
          contentStyle={[
            styles.content,
            input.multiline && [styles.multiline, tall],
            !!suffix && styles.beforeSuffix,
          ]}
        />
        {!!suffix && (
          <Text aria-hidden variant="label" color="muted" numberOfLines={1} style={styles.suffix}>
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

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  outline: { borderRadius: radius.control },
  singleLine: { height: size.field },
  content: { width: '100%', paddingLeft: space.md, paddingRight: space.md },
  multiline: { paddingTop: space.md, paddingBottom: space.md },
  beforeSuffix: { paddingRight: space.section },
  suffix: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
