import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useFeedback } from "@/stores/feedback";

import { closePaymentSheet } from "./paymentRequests";

interface DeferralButtonsProps {
  isSettled: boolean;
  /** Keeps Undo within reach for as long as the covered snackbar offers it. */
  repeatsSnackbarAction?: boolean;
  onClose: () => void;
}

export function DeferralButtons({
  isSettled,
  repeatsSnackbarAction,
  onClose,
}: DeferralButtonsProps): ReactNode {
  const snackbarAction = useFeedback((state) => state.snackbar?.action);

  function runSnackbarAction(): void {
    closePaymentSheet();
    useFeedback.setState({ snackbar: undefined });
    snackbarAction?.onPress();
  }

  return (
    <View className="flex-row gap-2.5">
      {repeatsSnackbarAction && snackbarAction ? (
        <Button label={snackbarAction.label} variant="secondary" onPress={runSnackbarAction} />
      ) : null}
      <Button
        label={t(isSettled ? "billing.balance.settled" : "billing.sheet.payLater")}
        variant="secondary"
        className="flex-1"
        onPress={onClose}
      />
    </View>
  );
}
