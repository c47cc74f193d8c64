import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useQuestion = create<{ open: (Question & { answer(yes: boolean): void }) | null }>(() => ({ open: null }));

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ open: null });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}
