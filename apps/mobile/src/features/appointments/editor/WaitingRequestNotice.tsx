import type { ScheduleCheck } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { listWaitingRequests } from "@faunaday/shared/domains/scheduling/selectors/waitingRequests";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { parseInterval } from "@faunaday/shared/time/intervals";
import { uniq } from "es-toolkit";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

interface WaitingRequestNoticeProps {
  checks: readonly ScheduleCheck[];
  timezone: string;
}

/** A request holds its time only against other visitors, so this blocks no save. */
export function WaitingRequestNotice({ checks, timezone }: WaitingRequestNoticeProps): ReactNode {
  const nowMs = useNowMs();
  const requests = useCacheSelector((cache) =>
    uniq(
      checks.flatMap(({ slot }) =>
        listWaitingRequests(cache, slot.staffUserId, parseInterval(slot), nowMs),
      ),
    ),
  );
  if (requests.length === 0) return null;

  const lines = requests.map((request) =>
    joinDetails(
      request.animalName,
      formatClientName(request),
      formatDateTime(request.start, timezone),
    ),
  );
  return (
    <Notice
      tone="accent"
      icon={Inbox}
      title={t("appointments.warnings.waitingRequests", { count: requests.length })}
      message={lines.join("\n")}
    />
  );
}
