import { t } from "@faunaday/shared/i18n/translate";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Badge, BadgeRow } from "@/components/ui/Badge";

import { useOtherOrganisations } from "./useOtherOrganisations";

/** Marks an inactive organisation that has unsent changes. */
export function OrganisationSyncBadge({ orgId }: { orgId: string }): ReactNode {
  const status = useOtherOrganisations().find(({ organisation }) => organisation.id === orgId);
  if (!status) return null;
  return (
    <BadgeRow>
      {status.needsAttention ? (
        <Badge tone="danger" icon={TriangleAlert} label={t("sync.needsAttention")} />
      ) : (
        <Badge
          tone="warning"
          icon={CloudUpload}
          label={t("sync.waitingCount", { count: status.waitingCount })}
        />
      )}
    </BadgeRow>
  );
}
