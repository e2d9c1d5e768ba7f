import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";

interface AnswerBarProps {
  isSaving: boolean;
  canAccept: boolean;
  /** Whether accepting overrides a warning. */
  isOverriding?: boolean;
  onAccept: () => unknown;
  onDecline: () => unknown;
}

export function AnswerBar({
  isSaving,
  canAccept,
  isOverriding,
  onAccept,
  onDecline,
}: AnswerBarProps): ReactNode {
  return (
    <ActionBar>
      <Button
        label={t("onlineBooking.request.decline")}
        variant="destructive"
        className="flex-[2]"
        isDisabled={isSaving}
        onPress={onDecline}
      />
      <Button
        label={t(`onlineBooking.request.${isOverriding ? "acceptAnyway" : "accept"}`)}
        className="flex-[3]"
        isDisabled={isSaving || !canAccept}
        onPress={onAccept}
      />
    </ActionBar>
  );
}
