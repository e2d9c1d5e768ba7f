import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { goHome } from "@/components/layout/navigation";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { OrganisationSyncBadge } from "@/features/sync-status/OrganisationSyncBadge";
import { closePendingChanges } from "@/features/sync-status/pendingChangesVisibility";
import type { OrganisationSyncStatus } from "@/features/sync-status/useOtherOrganisations";
import { reportOutcome } from "@/stores/feedback";
import { useSession } from "@/stores/session";

export function OtherOrganisationsSection({
  statuses,
}: {
  statuses: readonly OrganisationSyncStatus[];
}): ReactNode {
  const session = useSession();

  async function openOrganisation(orgId: string): Promise<void> {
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
            onPress={() => openOrganisation(organisation.id)}
          >
            <OrganisationSyncBadge orgId={organisation.id} />
          </ListItem>
        ))}
      </ListCard>
    </Section>
  );
}
