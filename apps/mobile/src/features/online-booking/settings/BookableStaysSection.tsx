import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { StayKind } from "@faunaday/shared/types/api";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { getStayKindIcon, getStayKindTone, STAY_KINDS } from "@/features/boarding/StayBadges";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

export function BookableStaysSection(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  if (!useAccess().boarding) return null;

  function toggleKind(kind: StayKind): void {
    const bookingStayKinds = xor(organisation.bookingStayKinds, [kind]);
    const mutation = buildUpdateMutation("organisations", organisation, { bookingStayKinds });
    void reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Section title={t("onlineBooking.settings.stays")}>
      <Card>
        {STAY_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`boarding.kinds.${kind}`)}
            leading={<IconBadge icon={getStayKindIcon(kind)} tone={getStayKindTone(kind)} />}
            value={organisation.bookingStayKinds.includes(kind)}
            onChange={() => toggleKind(kind)}
          />
        ))}
        <Text variant="secondary">{t("onlineBooking.settings.staysHint")}</Text>
      </Card>
    </Section>
  );
}
