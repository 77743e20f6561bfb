import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateField } from './DateField';
import { IntegerField, MoneyField, PercentField, QuantityField } from './NumberFields';
import { TextField } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  error?: string;
  onBlur?: () => void;
}

/** Binds a field to react-hook-form: its value, its error, and focus when a submit finds it wrong. */
function bound<Props extends object>(Field: ComponentType<Props>) {
  return function FormField<Values extends FieldValues, Output>({
    control,
    name,
    error,
    onBlur,
    ...props
  }: Binding<Values, Output> & Omit<Props, 'value' | 'onChange'>) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur: markTouched } = field;
    return (
      <Field
        {...(props as unknown as Props)}
        ref={ref}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message ?? error}
        onBlur={() => {
          markTouched();
          onBlur?.();
        }}
      />
    );
  };
}

export const FormText = bound(TextField);
export const FormMoney = bound(MoneyField);
export const FormQuantity = bound(QuantityField);
export const FormPercent = bound(PercentField);
export const FormInteger = bound(IntegerField);
export const FormDate = bound(DateField);
