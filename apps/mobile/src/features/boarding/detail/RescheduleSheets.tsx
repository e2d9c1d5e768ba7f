import { buildStayUpdate } from "@faunaday/shared/domains/boarding/actions/stays";
import { formatAvailabilityRejection } from "@faunaday/shared/domains/boarding/formatters/stays";
import { getStayInput, type StaySchedule } from "@faunaday/shared/domains/boarding/schemas/stay";
import {
  planGuestStays,
  type GuestPlan,
} from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import { noop } from "es-toolkit";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/Chip";
import { useNowMs, useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { BoxPicker } from "../editor/BoxPicker";
import { GuestNotices } from "../editor/GuestNotices";
import { ScheduleInputRow, type ScheduleProps } from "../editor/ScheduleInputRow";
import { useBoxLocation } from "../stayHooks";

const EXTRA_NIGHT_COUNTS = [1, 2, 7];

interface StaySheetProps extends SheetProps {
  stay: StayRead;
}

interface Rescheduling extends ScheduleProps {
  plan?: GuestPlan;
  timezone: string;
  /** Undefined while nothing has changed, or the change is rejected. */
  saveChange?: () => Promise<void>;
  closeSheet: () => void;
}

function useRescheduling({ stay, isOpen, onClose }: StaySheetProps): Rescheduling {
  const workspace = useWorkspace();
  const location = useBoxLocation(stay.boxId);
  const nowMs = useNowMs();
  const [changes, setChanges] = useState<Partial<StaySchedule>>({});
  const schedule = { ...getStayInput(stay, location.timezone), ...changes };
  // planGuestStays checks every box, so it runs only after the sheet has been opened.
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  const [plan] = useCacheSelector((cache) =>
    hasOpened ? planGuestStays(cache, schedule, { savedStay: stay, location, nowMs }) : [],
  );
  const acceptedStay =
    plan && !formatAvailabilityRejection(plan.availability) ? plan.stays[0] : undefined;
  const mutation = isOpen && acceptedStay ? buildStayUpdate(stay, acceptedStay) : undefined;

  function closeSheet(): void {
    setChanges({});
    onClose();
  }

  async function saveChange(): Promise<void> {
    if (await reportOutcome(workspace.saveMutations(mutation), t("boarding.saved"))) closeSheet();
  }

  return {
    schedule,
    plan,
    timezone: location.timezone,
    onChange: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
    saveChange: mutation && saveChange,
    closeSheet,
  };
}

function RescheduleSheet({
  title,
  isOpen,
  rescheduling: { plan, timezone, saveChange, closeSheet },
  children,
}: PropsWithChildren<{ title: string; isOpen: boolean; rescheduling: Rescheduling }>): ReactNode {
  const saveButton = (
    <Button label={t("common.save")} isDisabled={!saveChange} onPress={saveChange ?? noop} />
  );
  return (
    <BottomSheet title={title} isOpen={isOpen} footer={saveButton} onClose={closeSheet}>
      {children}
      {plan && <GuestNotices plan={plan} timezone={timezone} />}
    </BottomSheet>
  );
}

export function ExtendStaySheet(props: StaySheetProps): ReactNode {
  const rescheduling = useRescheduling(props);
  const { schedule, timezone, onChange } = rescheduling;
  const today = useToday();
  const isBoarding = props.stay.kind === "boarding";
  const plannedDate = toLocalDate(props.stay.plannedOut, timezone);
  const options = EXTRA_NIGHT_COUNTS.map((count) => ({
    value: addDays(plannedDate < today ? today : plannedDate, count),
    label: t("boarding.detail.addNights", { count }),
  }));
  return (
    <RescheduleSheet
      title={t("boarding.detail.extend")}
      isOpen={props.isOpen}
      rescheduling={rescheduling}
    >
      {isBoarding && (
        <ChipGroup
          label={t("boarding.detail.extend")}
          options={options}
          value={schedule.departureDate}
          onChange={(departureDate) => onChange({ departureDate })}
        />
      )}
      <ScheduleInputRow
        names={isBoarding ? ["departureDate", "departureTime"] : ["departureTime"]}
        schedule={schedule}
        onChange={onChange}
      />
    </RescheduleSheet>
  );
}

export function MoveBoxSheet(props: StaySheetProps): ReactNode {
  const rescheduling = useRescheduling(props);
  const { plan, onChange } = rescheduling;
  return (
    <RescheduleSheet
      title={t("boarding.detail.move")}
      isOpen={props.isOpen}
      rescheduling={rescheduling}
    >
      {plan && (
        <BoxPicker
          availability={plan.availability}
          onChange={(boxId) => onChange({ boxIds: { [plan.animalId]: boxId } })}
        />
      )}
    </RescheduleSheet>
  );
}
