import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { useAccess } from "@/stores/access";

import { StayPriceListItem } from "./StayPriceListItem";

interface PlannedStayPriceCardProps {
  /** The stays that a form would save. They all have the same total. */
  stays: readonly StayFields[];
  onChange: (priceMinor: number | null) => void;
}

/** Renders nothing without the billing permission. */
export function PlannedStayPriceCard({ stays, onChange }: PlannedStayPriceCardProps): ReactNode {
  const [stay] = stays;
  if (!useAccess().billing || !stay) return null;
  const hint = stays.length > 1 ? t(`billing.price.each.${stay.kind}`) : undefined;
  return (
    <ListCard>
      <StayPriceListItem stay={stay} hint={hint} onChange={onChange} />
    </ListCard>
  );
}
