import { listLitterDoses } from "@faunaday/shared/domains/breeding/selectors/litterHealth";
import { getDueStatus } from "@faunaday/shared/domains/records/rules/health";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { DUE_TONES, DueBadge } from "@/features/health/DueBadge";
import { getHealthKindIcon } from "@/features/health/healthOptions";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { openLitterHealthForm } from "../navigation";

interface LitterHealthSectionProps {
  litterId: string;
  remainingYoung: readonly AnimalRead[];
}

export function LitterHealthSection({
  litterId,
  remainingYoung,
}: LitterHealthSectionProps): ReactNode {
  const today = useToday();
  const doses = useCacheSelector((cache) => listLitterDoses(cache, remainingYoung));
  if (doses.length === 0) return null;

  return (
    <Section title={t("health.title")}>
      <ListCard>
        {doses.map(({ record, recipientCount }) => (
          <ListItem
            key={record.id}
            title={record.name}
            subtitle={joinDetails(
              t("health.givenOn", { date: formatNearbyDate(record.givenOn, today, "dayMonth") }),
              recipientCount < remainingYoung.length &&
                t("breeding.countOfTotal", { count: recipientCount, total: remainingYoung.length }),
            )}
            leading={
              <IconBadge
                icon={getHealthKindIcon(record.kind)}
                tone={DUE_TONES[getDueStatus(record, today)]}
                size={44}
              />
            }
            action={
              <IconButton
                icon={Plus}
                tone="accent"
                label={t("breeding.health.addNextDose", { name: record.name })}
                onPress={() =>
                  openLitterHealthForm({ litterId, kind: record.kind, previousDoseId: record.id })
                }
              />
            }
          >
            <DueBadge record={record} />
          </ListItem>
        ))}
      </ListCard>
    </Section>
  );
}
