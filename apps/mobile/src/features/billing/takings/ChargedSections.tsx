import type { Subtotal, Takings } from "@faunaday/shared/domains/billing/selectors/takings";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { COMPACT_AVATAR_SIZE } from "@/components/ui/CompactRow";
import { IconBadge } from "@/components/ui/IconBadge";
import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem } from "@/components/ui/ListItem";
import { PreviewSection } from "@/components/ui/PreviewSection";
import { Section } from "@/components/ui/Section";
import { useCacheSelector, useRecords } from "@/stores/records";

import { AmountText } from "../AmountText";
import { getChargeBadge } from "../ledger/entryIcons";

const STAFF_PREVIEW_COUNT = 8;

function StaffSubtotalItem({ subtotal }: { subtotal: Subtotal<string> }): ReactNode {
  const name = useCacheSelector((cache) => getStaffName(cache, subtotal.key));
  return (
    <ListItem
      title={name}
      subtitle={t("billing.takings.counts.appointment", { count: subtotal.entryCount })}
      leading={<InitialsAvatar name={name} size="compact" />}
      trailing={<AmountText amountMinor={subtotal.amountMinor} isShort />}
    />
  );
}

export function ChargedByKindSection({ takings }: { takings: Takings }): ReactNode {
  if (takings.chargedByKind.length === 0) return null;
  return (
    <Section title={t("billing.takings.charged")}>
      <ListCard>
        {takings.chargedByKind.map(({ key, amountMinor, entryCount }) => (
          <ListItem
            key={key}
            title={t(`billing.takings.kinds.${key}`)}
            subtitle={t(`billing.takings.counts.${key}`, { count: entryCount })}
            leading={<IconBadge {...getChargeBadge(key)} size={COMPACT_AVATAR_SIZE} />}
            trailing={<AmountText amountMinor={amountMinor} isShort />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function ChargedByStaffSection({ takings }: { takings: Takings }): ReactNode {
  const hasTeam = useRecords("memberships").length > 1;
  if (!hasTeam) return null;
  return (
    <PreviewSection
      title={t("billing.takings.chargedByPerson")}
      rows={takings.chargedByStaffUserId.map((subtotal) => ({ ...subtotal, id: subtotal.key }))}
      maxRowCount={STAFF_PREVIEW_COUNT}
      renderRow={(subtotal) => <StaffSubtotalItem subtotal={subtotal} />}
    />
  );
}
