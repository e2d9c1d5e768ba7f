import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useState, type ReactNode } from "react";

import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { AttachmentItem } from "@/features/media/AttachmentList";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { useCacheSelector } from "@/stores/records";

import { openPlanEditor } from "./navigation";

interface ReferralSectionProps {
  plan: TreatmentPlanRead;
  isReadOnly: boolean;
}

/** Renders nothing for a plan without a referring vet or a consent. */
export function ReferralSection({ plan, isReadOnly }: ReferralSectionProps): ReactNode {
  const { id: planId, animalId, referringVet, consentOn } = plan;
  const [isPicking, setIsPicking] = useState(false);
  const consentFiles = useCacheSelector((cache) => cache.listByField("media", "planId", planId));
  if (!referringVet && !consentOn && consentFiles.length === 0) return null;

  return (
    <Section title={t("treatmentPlans.referral.title")}>
      <ListCard>
        <ListItem
          title={referringVet ?? t("treatmentPlans.referral.vet")}
          subtitle={
            consentOn
              ? t("treatmentPlans.referral.consentSummary", {
                  date: formatDate(consentOn, "dayMonthYear"),
                })
              : t("treatmentPlans.referral.noConsent")
          }
          leading={<IconBadge icon={Stethoscope} />}
          onPress={isReadOnly ? undefined : () => openPlanEditor(planId)}
        />
        {consentFiles.map((media) => (
          <AttachmentItem key={media.id} media={media} isReadOnly={isReadOnly} />
        ))}
        {!isReadOnly && (
          <AddListItem
            title={t("treatmentPlans.referral.addConsent")}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListCard>
      <MediaSourceSheet
        isOpen={isPicking}
        target={{ animalId, planId }}
        onClose={() => setIsPicking(false)}
      />
    </Section>
  );
}
