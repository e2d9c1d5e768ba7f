import { listRecentNoShows } from "@faunaday/shared/domains/scheduling/selectors/bookingHabits";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

const MIN_NO_SHOW_COUNT = 2;

export function NoShowNotice({ animalId }: { animalId: string }): ReactNode {
  const { timezone } = useActiveLocation();
  const nowMs = useNowMs();
  const animal = useRecord("animals", animalId);
  const client = useRecord("clients", animal?.clientId);
  const noShows = useCacheSelector((cache) =>
    client ? listRecentNoShows(cache, client.id, nowMs) : [],
  );
  const lastNoShow = noShows.at(-1);
  if (!client || !lastNoShow || noShows.length < MIN_NO_SHOW_COUNT) return null;

  return (
    <Notice
      icon={UserX}
      title={t("appointments.warnings.noShows", {
        name: client.firstName,
        noShowCount: noShows.length,
      })}
      message={t("appointments.warnings.lastNoShow", {
        time: formatDateTime(lastNoShow.start, timezone),
      })}
    />
  );
}
