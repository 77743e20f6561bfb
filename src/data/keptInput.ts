import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { changedFields } from '../../core/records/changes';
import { useEngine } from './context';
import type { Slot } from './sync/keptInput';

/**
 * The fields that the user changed come back when this form is next opened, after a killed app too.
 * Returns `forget`: call it once they are saved or discarded.
 */
export function useKeptForm<Values extends FieldValues, Output>(
  slot: Slot,
  { formState, getValues, setValue, subscribe }: UseFormReturn<Values, unknown, Output>,
  onRestored?: (field: string) => void,
): () => void {
  const { kept } = useEngine();

  const keep = useEffectEvent((values: Values) => {
    const changes = changedFields(formState.defaultValues ?? {}, values);
    if (Object.keys(changes).length > 0) kept.set(slot, changes);
    else kept.forget(slot);
  });

  const restore = useEffectEvent(() => {
    for (const [field, value] of Object.entries(kept.get<FieldValues>(slot) ?? {})) {
      setValue(field as Path<Values>, value, { shouldDirty: true });
      onRestored?.(field);
    }
    keep(getValues());
  });

  useEffect(() => {
    restore();
    return subscribe({ formState: { values: true }, callback: ({ name, values }) => name && keep(values) });
  }, [slot.key, subscribe]);

  return () => kept.forget(slot);
}

/** As `useKeptForm`, for a lone value. Setting it back to `blank` forgets it. */
export function useKeptState<Value>(slot: Slot, blank: Value): [Value, (value: Value) => void] {
  const { kept } = useEngine();
  const stored = () => ({ key: slot.key, value: kept.get<Value>(slot) ?? blank });
  const [state, setState] = useState(stored);
  if (state.key !== slot.key) setState(stored);

  // A dictation's last words can arrive after its sheet was discarded.
  const isShowing = useRef(true);
  useEffect(() => {
    isShowing.current = true;
    return () => void (isShowing.current = false);
  }, []);

  function change(value: Value) {
    setState({ key: slot.key, value });
    if (value === blank) kept.forget(slot);
    else if (isShowing.current) kept.set(slot, value);
  }
  return [state.value, change];
}
