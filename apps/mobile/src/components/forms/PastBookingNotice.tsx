import { t } from "@faunaday/shared/i18n/translate";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";

import { useNowMs } from "@/stores/clock";

import { Notice } from "../ui/Notice";

interface PastBookingNoticeProps {
  kind: "appointment" | "stay";
  /** From this instant on, the booking counts as past. */
  cutoffMs: number;
}

export function PastBookingNotice({ kind, cutoffMs }: PastBookingNoticeProps): ReactNode {
  if (useNowMs() < cutoffMs) return null;
  return (
    <Notice
      icon={Clock}
      title={t(`validation.past.${kind}`)}
      message={t("validation.past.message")}
    />
  );
}
