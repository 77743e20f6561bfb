import { useTranslation } from 'react-i18next';
import { addDays, type Day } from '../../../core/calendar/days';
import { parseDay } from '../../../core/calendar/parse';
import { useFormat } from '../../i18n/useFormat';
import { Chip } from '../Chip';
import { Stack } from '../Stack';
import { useToday } from '../useToday';
import { TextField, type FieldProps } from './TextField';
import { useTypedValue } from './useTypedValue';

export interface DateFieldProps extends FieldProps<Day> {
  /** The Today and Yesterday chips. */
  shortcuts?: boolean;
}

/** Gives the text as typed, which `daySchema` refuses, until it reads as a date. */
export function DateField({ value, onChange, shortcuts = true, grow, hint, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [text, setTyped] = useTypedValue(value, format.day);
  const understood = parseDay(text, today);

  function type(typed: string) {
    const day = parseDay(typed, today) ?? typed;
    setTyped(typed, day);
    onChange(day);
  }

  const shortcut = (label: string, day: Day) => (
    <Chip label={label} selected={value === day} disabled={field.disabled} onPress={() => onChange(day)} />
  );

  return (
    <Stack gap="sm" grow={grow}>
      <TextField
        placeholder={t('common.datePlaceholder')}
        autoCorrect={false}
        selectTextOnFocus
        maxLength={30}
        {...field}
        value={text}
        onChange={type}
        hint={hint ?? (understood ? format.longDay(understood) : undefined)}
      />
      {shortcuts && (
        <Stack row wrap gap="sm">
          {shortcut(t('common.today'), today)}
          {shortcut(t('common.yesterday'), addDays(today, -1))}
        </Stack>
      )}
    </Stack>
  );
}
