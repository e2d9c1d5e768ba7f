/** Dialogs and snackbars that any code can show. FeedbackPresenter draws them. */
import { formatError } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import { create } from "zustand";

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** null shows no cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isError?: boolean;
}

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface FeedbackState {
  dialogs: (DialogOptions & { resolveChoice: (isConfirmed: boolean) => void })[];
  snackbar?: { message: string; action?: SnackbarAction; onUndo?: () => void };
}

export const useFeedback = create<FeedbackState>(() => ({ dialogs: [] }));

export function confirmAction(options: DialogOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog = { ...options, resolveChoice };
    function resolveChoice(isConfirmed: boolean): void {
      useFeedback.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((other) => other !== dialog),
      }));
      resolve(isConfirmed);
    }
    useFeedback.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

/** Reports an action that failed or is not possible. */
export async function showMessage(title: string, message: string): Promise<void> {
  await confirmAction({
    title,
    message,
    confirmLabel: t("common.ok"),
    cancelLabel: null,
    isError: true,
  });
}

export function showError(error: unknown): Promise<void> {
  return showMessage(t("common.failures.title"), formatError(error));
}

/** onUndo adds an undo icon, for a snackbar whose action is something else. */
export function showSnackbar(message: string, action?: SnackbarAction, onUndo?: () => void): void {
  useFeedback.setState({ snackbar: { message, action, onUndo } });
}

/** For actions outside a form: shows the outcome, and resolves to whether it succeeded. */
export async function reportOutcome(
  action: Promise<unknown>,
  successMessage?: string,
): Promise<boolean> {
  try {
    await action;
  } catch (error) {
    void showError(error);
    return false;
  }
  if (successMessage) showSnackbar(successMessage);
  return true;
}
