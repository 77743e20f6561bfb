import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { letterSchema, type Letter } from '../../../core/api/documents';
import { confirmDiscard } from '../../components/dialogs';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useLetterEdits } from '../../data/letterEdits';

/** An edited letter is kept, over a restart too, until it is sent or the user discards it. */
export function useLetterForm(occasion: string, prepared: Letter) {
  const edits = useLetterEdits(JSON.stringify([useRoute().params, occasion, prepared.to]));
  const { control, handleSubmit, formState, reset, subscribe } = useForm({
    resolver: zodResolver(letterSchema),
    defaultValues: prepared,
  });
  const { isDirty, defaultValues } = formState;

  useEffect(() => {
    void edits.read().then((kept) => kept && reset(kept, { keepDefaultValues: true }));
    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && edits.keep(equal(values, defaultValues) ? null : values),
    });
  }, [edits, reset, subscribe, defaultValues]);

  const leave = useDiscardGuard(isDirty, async () => {
    const isDiscarded = await confirmDiscard();
    if (isDiscarded) edits.keep(null);
    return isDiscarded;
  });

  function finish(go?: () => void) {
    edits.keep(null);
    leave(go);
  }
  return { control, handleSubmit, finish };
}
