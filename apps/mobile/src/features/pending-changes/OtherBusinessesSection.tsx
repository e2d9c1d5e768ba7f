import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { goHome } from "@/components/layout/navigation";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { BusinessSyncBadge } from "@/features/sync-status/BusinessSyncBadge";
import { closePendingChanges } from "@/features/sync-status/pendingChangesVisibility";
import type { BusinessSyncStatus } from "@/features/sync-status/useOtherBusinesses";
import { reportOutcome } from "@/stores/feedback";
import { useSession } from "@/stores/session";

export function OtherBusinessesSection({
  statuses,
}: {
  statuses: readonly BusinessSyncStatus[];
}): ReactNode {
  const session = useSession();

  async function openBusiness(orgId: string): Promise<void> {
    closePendingChanges();
    if (await reportOutcome(session.selectOrganisation(orgId))) goHome();
  }

  if (statuses.length === 0) return null;
  return (
    <Section title={t("changes.otherBusinesses")}>
      <ListCard>
        {statuses.map(({ organisation }) => (
          <ListItem
            key={organisation.id}
            title={organisation.name}
            leading={<BusinessIcon organisation={organisation} />}
            onPress={() => openBusiness(organisation.id)}
          >
            <BusinessSyncBadge orgId={organisation.id} />
          </ListItem>
        ))}
      </ListCard>
    </Section>
  );
}
