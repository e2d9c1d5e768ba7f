import { formatGuestNames } from "@faunaday/shared/domains/boarding/formatters/guests";
import {
  formatDateRuns,
  formatStayDates,
} from "@faunaday/shared/domains/boarding/formatters/stays";
import { formatOccupants } from "@faunaday/shared/domains/boarding/formatters/warnings";
import { isBoxFree } from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import type { GuestPlan } from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { t } from "@faunaday/shared/i18n/translate";
import { compact, uniqBy } from "es-toolkit";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { getBoxGroup } from "./BoxPicker";
import { saveChangeover } from "../saveChangeover";
import { useBoxLocation, useGuestName } from "../stayHooks";
import { VaccinationNotice } from "../VaccinationNotice";

interface GuestNoticesProps {
  plans: readonly GuestPlan[];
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

function RejectionNotice({ plan, timezone }: { plan: GuestPlan; timezone: string }): ReactNode {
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

function SharingNotice({ plans, timezone }: GuestNoticesProps): ReactNode {
  const nowMs = useNowMs();
  const sharingPlans = plans.filter(
    ({ availability: { selectedBox } }) => selectedBox && getBoxGroup(selectedBox) === "shared",
  );
  const otherStays = uniqBy(
    sharingPlans.flatMap(({ availability }) => availability.selectedBox?.incompatibleStays ?? []),
    ({ id }) => id,
  );
  const text = useCacheSelector((cache) => ({
    title: t("boarding.availability.sharing", { name: formatGuestNames(cache, sharingPlans) }),
    message: formatOccupants(cache, otherStays, timezone, nowMs),
  }));
  return otherStays.length > 0 && <Notice icon={Users} {...text} />;
}

/** The blocking errors and the sharing warning for the selected boxes. */
export function BoxNotices({ plans, timezone }: GuestNoticesProps): ReactNode {
  // Guests that are rejected by one full box share its notice.
  const distinctPlans = uniqBy(
    plans,
    ({ animalId, availability: { selectedBox, overlappingStays } }) =>
      selectedBox && !isBoxFree(selectedBox) && overlappingStays.length === 0
        ? selectedBox.box.id
        : animalId,
  );
  return (
    <>
      {distinctPlans.map((plan) => (
        <RejectionNotice key={plan.animalId} plan={plan} timezone={timezone} />
      ))}
      <SharingNotice plans={plans} timezone={timezone} />
    </>
  );
}

export function GuestNotices({ plans, timezone }: GuestNoticesProps): ReactNode {
  return (
    <>
      <BoxNotices plans={plans} timezone={timezone} />
      {compact(plans.map(({ stays }) => stays.at(-1))).map((lastStay) => (
        <VaccinationNotice key={lastStay.animalId} stay={lastStay} timezone={timezone} />
      ))}
    </>
  );
}
