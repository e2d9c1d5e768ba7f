import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { formatAge, formatWeight } from "@faunaday/shared/formatters/quantities";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";

import { AnimalAvatar } from "@/components/icons/AnimalAvatar";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { formatBreed } from "@/features/animals/animalOptions";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

interface ReportSubjectCardProps extends PropsWithChildren {
  animalId: string;
  /** Undefined for a report that has not been created yet. */
  report?: VisitReportRead;
  visitDate: string;
}

/** The animal that a report is about, with its age and weight on visitDate. children are rows. */
export function ReportSubjectCard({
  animalId,
  report,
  visitDate,
  children,
}: ReportSubjectCardProps): ReactNode {
  const weightUnit = useWeightUnit();
  const animal = useRecord("animals", animalId);
  const client = useRecord("clients", (report ?? animal)?.clientId);
  const weightEntry = useCacheSelector((cache) =>
    listWeightEntries(cache, animalId)
      .filter(({ measuredOn }) => measuredOn <= visitDate)
      .at(-1),
  );
  if (!animal) return null;

  const { animalName, clientName, species, breed, birthDate } = report?.signedDetails ?? {
    ...animal,
    animalName: animal.name,
    clientName: formatClientName(client),
  };
  const weightKg = weightEntry?.weightKg ?? (report?.signedAt ? null : animal.weightKg);
  return (
    <ListCard>
      <ListItem
        title={animalName}
        leading={<AnimalAvatar animal={animal} size={48} />}
        subtitle={joinDetails(
          clientName,
          formatBreed({ species, breed }),
          birthDate && formatAge(birthDate, visitDate),
          weightKg !== null && formatWeight(weightKg, weightUnit),
        )}
        trailing={null}
        onPress={() => router.push(`/animals/${animal.id}`)}
      />
      {children}
    </ListCard>
  );
}
