import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Answer<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'ghost' | 'danger';
}

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface OpenDialog extends Question {
  answers: Answer<string>[];
  close: (value: string | null) => void;
}

export const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** Resolves to the chosen answer, or to null if the user backs out. */
export function ask<Value extends string>(
  question: Question & { answers: Answer<Value>[] },
): Promise<Value | null> {
  useDialog.getState().open?.close(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const close = (value: string | null): void => {
      useDialog.setState({ open: null });
      resolve(question.answers.find((answer) => answer.value === value)?.value ?? null);
    };
    useDialog.setState({ open: { ...question, close } });
  });
}

export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Question & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const variant = destructive ? 'danger' : 'primary';
  return (
    (await ask({ ...question, answers: [{ value: 'yes', label: confirmLabel, variant }] })) ===
    'yes'
  );
}
