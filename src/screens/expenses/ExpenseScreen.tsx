import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { expenseForm, type ExpenseFields } from '../../../core/expenses/form';
import { changedFields } from '../../../core/records/changes';
import type { Expense } from '../../../core/records/expense';
import { Button } from '../../components/Button';
import { ask, confirmDiscard } from '../../components/dialogs';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useToday } from '../../components/useToday';
import { useExpense, useExpenseActions, useExpenses } from '../../data/expenses';
import { newId } from '../../data/ids';
import { useMedia } from '../../data/media';
import { useReceiptReading } from '../../data/receipts';
import type { ScreenProps } from '../../navigation/routes';
import { DuplicateWarning } from './DuplicateWarning';
import { ExpenseFormFields } from './ExpenseFormFields';
import { isUnreadable, needsAnotherPicture, ReadingNotice } from './ReadingNotice';
import { ReceiptCapture } from './ReceiptCapture';
import { ReceiptPane } from './ReceiptPane';
import { ReceiptUpload } from './ReceiptUpload';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>) {
  const { t } = useTranslation();
  const { expenseId, receiptKey = null } = route.params ?? {};
  const { expense, ready } = useExpense(expenseId);
  if (expenseId && !expense) return <MissingRecord title={t('expenses.form.title')} gone={ready} />;
  return <ExpenseEditor key={expenseId ?? receiptKey} saved={expense} captured={receiptKey} />;
}

function ExpenseEditor({ saved, captured }: { saved: Expense | null; captured: string | null }) {
  const { t } = useTranslation();
  const today = useToday();
  const media = useMedia();
  const actions = useExpenseActions();
  const { expenses } = useExpenses();
  const [opened] = useState(saved ?? {});
  const [id] = useState(() => saved?.id ?? newId());
  const [receiptKey, setReceiptKey] = useState(saved ? saved.receiptKey : captured);
  const unsavedReceipt = receiptKey === saved?.receiptKey ? null : receiptKey;

  const scan = useReceiptReading(saved ? null : receiptKey);
  const initial = expenseForm(saved ?? { date: captured ? null : today });
  const formKey = `expense/${saved?.id ?? receiptKey ?? 'new'}`;
  const { form, forget, onMerchantTyped } = useExpenseForm(formKey, initial, scan.reading, expenses);
  const leave = useDiscardGuard(form.formState.isDirty || receiptKey !== (saved?.receiptKey ?? null), {
    mayLeave,
    onLeave: forget,
  });

  function replaceReceipt(key: string | null) {
    if (unsavedReceipt) media.remove(unsavedReceipt);
    // What was typed for a new expense moves to its new receipt.
    if (!saved) forget();
    setReceiptKey(key);
  }

  async function mayLeave() {
    if (!unsavedReceipt) return confirmDiscard();
    if (isUnreadable(scan) && !form.formState.isDirty) {
      media.remove(unsavedReceipt);
      return true;
    }
    const choice = await ask({
      icon: 'receipt-clock-outline',
      title: t('expenses.leave.title'),
      message: t('expenses.leave.message'),
      cancelLabel: t('common.discard.cancel'),
      choices: [
        { value: 'keep', label: t('expenses.leave.keep') },
        { value: 'discard', label: t('common.discard.confirm'), variant: 'danger' },
      ],
    });
    if (choice === 'discard') media.remove(unsavedReceipt);
    return choice !== null;
  }

  function save(fields: ExpenseFields) {
    const typed = { ...fields, id, receiptKey };
    actions.save(saved ? { ...saved, ...changedFields(opened, typed) } : typed, saved);
    toast.success(t('expenses.saved'));
    leave();
  }

  function remove(expense: Expense) {
    leave();
    toast.undo(t('expenses.deleted'), actions.remove(expense));
  }

  return (
    <Screen
      title={t(saved ? 'expenses.form.title' : 'expenses.form.newTitle')}
      actions={
        saved && (
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('expenses.form.delete')}
            onPress={() => remove(saved)}
          />
        )
      }
      footer={<Button icon="check" label={t('expenses.form.save')} onPress={form.handleSubmit(save)} />}
    >
      {receiptKey !== null && (
        <Stack gap="sm">
          <ReceiptPane receiptKey={receiptKey} onRemove={() => replaceReceipt(null)} />
          <ReceiptUpload receiptKey={receiptKey} />
          <ReadingNotice {...scan} />
          {needsAnotherPicture(scan) && <ReceiptCapture onCaptured={replaceReceipt} />}
        </Stack>
      )}
      <DuplicateWarning control={form.control} id={id} history={expenses} />
      <ExpenseFormFields control={form.control} reading={scan.reading} onMerchantTyped={onMerchantTyped} />
      {receiptKey === null && (
        <Stack gap="sm">
          <Text variant="label">{t('expenses.receipt.title')}</Text>
          <ReceiptCapture onCaptured={replaceReceipt} />
        </Stack>
      )}
    </Screen>
  );
}
