import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { useDebtLabel } from "./useCurrency";

interface DebtBadgeProps {
  clientId: string | null;
  /** Rendered unless the client owes something. */
  fallback: ReactNode;
}

export function DebtBadge({ clientId, fallback }: DebtBadgeProps): ReactNode {
  const amount = useDebtLabel(clientId);
  if (amount === undefined) return fallback;
  return (
    <Badge
      tone="danger"
      label={t("billing.balance.owes", { amount })}
      maxFontScale={MAX_HEADER_FONT_SCALE}
    />
  );
}
