import { create } from 'zustand';

export type Confirmation = { title: string; message: string; confirmLabel: string; isDestructive?: boolean };

export const useConfirmation = create<{ asked: (Confirmation & { answer: (isYes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

/** Shows a dialog. A question that is still open is answered with no, so only one caller ever goes ahead. */
export function askToConfirm(confirmation: Confirmation): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      useConfirmation.setState({ asked: null });
      resolve(isYes);
    };
    useConfirmation.setState({ asked: { ...confirmation, answer } });
  });
}

export function dismissConfirmation(): void {
  useConfirmation.getState().asked?.answer(false);
}
