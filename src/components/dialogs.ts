import { create } from 'zustand';
import { i18n } from '../i18n';
import type { Tone } from '../theme';
import type { ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { modalClosing, modalTurn } from './modalTurns';

interface Question<Choice extends string> {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  choices: { value: Choice; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<string> {
  answer: (choice: string | null) => void;
}

/** `hosts` are the mounted `DialogHost`s, of which the last is on top. */
export const useDialogs = create<{ question: OpenQuestion | null; hosts: string[] }>(() => ({
  question: null,
  hosts: [],
}));

/** Resolves with the choice made, or `null` when the dialog is dismissed. */
export async function ask<Choice extends string>(question: Question<Choice>): Promise<Choice | null> {
  await modalTurn();
  useDialogs.getState().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (choice: string | null) => {
      useDialogs.setState({ question: null });
      resolve(modalClosing().then(() => choice as Choice | null));
    };
    useDialogs.setState({ question: { ...question, answer } });
  });
}

interface Confirmation extends Omit<Question<string>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const choice = await ask({
    tone: destructive ? 'danger' : 'accent',
    ...question,
    choices: [{ value: 'yes', label: confirmLabel, variant: destructive ? 'danger' : 'primary' }],
  });
  return choice !== null;
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    destructive: true,
  });
