import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import * as z from 'zod';

/**
 * A form that is saved as it is typed. While a field is invalid, `apply` gets its `opening` value,
 * so that erasing "25" key by key does not leave a 2 in the quote.
 */
export function useLiveForm<Values extends FieldValues>(
  schema: z.ZodObject,
  opening: Values,
  apply: (values: Values) => void,
) {
  const form = useForm<Values>({
    resolver: zodResolver(schema) as Resolver<Values>,
    defaultValues: opening as DefaultValues<Values>,
  });
  const [refusal, setRefusal] = useState<unknown>(null);
  const [invalid, setInvalid] = useState(false);

  const onTyped = useEffectEvent((typed: Values) => {
    const fields = Object.entries(schema.shape);
    const accepted = fields.flatMap(([name, field]) => {
      const { success, data } = z.safeParse(field, typed[name]);
      return success ? [[name, data]] : [];
    });
    setInvalid(accepted.length < fields.length);
    try {
      apply({ ...opening, ...Object.fromEntries(accepted) });
      setRefusal(null);
    } catch (error) {
      setRefusal(error);
    }
  });

  const { control, subscribe, handleSubmit, reset } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && onTyped(values),
      }),
    [subscribe],
  );

  const unsaved = invalid || refusal !== null;
  return {
    control,
    /** Why the quote did not take the values, such as a total past the limit. */
    refusal,
    /** Something on the screen is not in the quote. */
    unsaved,
    /** Shows other values, which the caller has saved. */
    restart(values: Values) {
      reset(values);
      setInvalid(false);
      setRefusal(null);
    },
    /** For a sheet that is closed: discarding takes back everything typed, not just the invalid part. */
    dismiss(done: () => void) {
      if (unsaved) apply(opening);
      done();
    },
    /** Calls `done` once everything is saved, and otherwise shows what is wrong. */
    finish: (done: () => void) => handleSubmit(() => refusal === null && done())(),
  };
}
