import { getDueStatus } from "@faunaday/shared/domains/records/rules/health";
import { isBookable } from "@faunaday/shared/domains/records/selectors/animals";
import { listAnimalDueRecords } from "@faunaday/shared/domains/records/selectors/healthDue";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Syringe from "lucide-react-native/icons/syringe";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { TONES } from "@/theme/tones";

const DUE_STATUSES = ["overdue", "dueSoon"] as const;

/** Lists the overdue and due records, and links to the animal's health records. */
export function HealthDueNotice({ animal }: { animal: AnimalRead }): ReactNode {
  const today = useToday();
  const records = useCacheSelector((cache) => listAnimalDueRecords(cache, animal.id, today));
  if (records.length === 0 || !isBookable(animal)) return null;

  const lines = DUE_STATUSES.map((status) => {
    const names = records
      .filter((record) => getDueStatus(record, today) === status)
      .map(({ name }) => name)
      .join(", ");
    return names && t(`health.due.names.${status}`, { names });
  });
  const summary = compact(lines).join("\n");
  const isOverdue = records.some((record) => getDueStatus(record, today) === "overdue");
  const tone = isOverdue ? "danger" : "warning";
  return (
    <Touchable
      aria-label={summary}
      className="-my-1 rounded-input py-1"
      onPress={() => router.push(`/animals/${animal.id}/health`)}
    >
      <Notice
        icon={Syringe}
        tone={tone}
        title={summary}
        trailing={<Icon icon={ChevronRight} color={TONES[tone].foreground} size={18} />}
      />
    </Touchable>
  );
}
