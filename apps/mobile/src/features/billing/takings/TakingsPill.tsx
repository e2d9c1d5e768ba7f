import { sumAmounts } from "@faunaday/shared/domains/billing/rules/ledger";
import type { Period } from "@faunaday/shared/domains/billing/rules/periods";
import { listPeriodEntries } from "@faunaday/shared/domains/billing/selectors/takings";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactNode } from "react";

import { AttentionPill } from "@/components/ui/AttentionPill";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useActiveLocation } from "@/stores/workspace";

import { useAmountLabel } from "../useCurrency";

/** Today's takings, for a manager or an owner. Renders nothing before the first payment. */
export function TakingsPill(): ReactNode {
  const location = useActiveLocation();
  const today = useToday();
  const isManager = useAccess().manager;
  const amount = useAmountLabel((cache) => {
    const period: Period = { unit: "day", firstDate: today, lastDate: today };
    const payments = isManager ? listPeriodEntries(cache, "payments", location, period) : [];
    return payments.length > 0 ? sumAmounts(payments) : null;
  });

  if (amount === undefined) return null;
  return (
    <AttentionPill
      label={t("billing.takings.today", { amount })}
      icon={Banknote}
      tone="success"
      onPress={() => router.push("/takings?unit=day")}
    />
  );
}
