import {
  formatDateRuns,
  formatStayDates,
} from "@faunaday/shared/domains/boarding/formatters/stays";
import { isBoxFree } from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import type { GuestPlan } from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useWorkspace } from "@/stores/workspace";

import { saveChangeover } from "../saveChangeover";
import { useBoxLocation, useGuestName } from "../stayHooks";
import { VaccinationNotice } from "../VaccinationNotice";

interface GuestNoticesProps {
  plan: GuestPlan;
  timezone: string;
}

function ChangeoverButton({ boxId }: { boxId: string }): ReactNode {
  const workspace = useWorkspace();
  const location = useBoxLocation(boxId);
  return (
    <TextButton
      label={t("boarding.availability.allowChangeover")}
      className="self-end"
      onPress={() => saveChangeover(workspace, location, true)}
    />
  );
}

function RejectionNotice({ plan, timezone }: GuestNoticesProps): ReactNode {
  const { selectedBox, needsChangeover, overlappingStays } = plan.availability;
  const today = useToday();
  const name = useGuestName(plan.animalId);
  const isManager = useAccess().manager;

  if (overlappingStays.length > 0) {
    const dates = overlappingStays.map((stay) => formatStayDates(stay, timezone, today));
    return (
      <Notice
        tone="danger"
        title={t("boarding.availability.overlap", { name })}
        message={dates.join(", ")}
      />
    );
  }
  if (!selectedBox || isBoxFree(selectedBox)) return null;
  const { box, fullDates } = selectedBox;
  const hintKey = needsChangeover ? "changeoverHint" : "capacityHint";
  return (
    <Notice
      tone="danger"
      title={t("boarding.availability.boxFull", {
        box: box.name,
        dates: formatDateRuns(fullDates, today),
      })}
      message={t(`boarding.availability.${hintKey}`, { capacity: box.capacity })}
    >
      {needsChangeover && isManager && <ChangeoverButton boxId={box.id} />}
    </Notice>
  );
}

/** The blocking errors and the warnings for one animal's planned stays. */
export function GuestNotices({ plan, timezone }: GuestNoticesProps): ReactNode {
  const lastStay = plan.stays.at(-1);
  return (
    <>
      <RejectionNotice plan={plan} timezone={timezone} />
      {lastStay && <VaccinationNotice stay={lastStay} timezone={timezone} />}
    </>
  );
}
