import { buildStayUpdate } from "@faunaday/shared/domains/boarding/actions/stays";
import {
  formatBoxNames,
  formatGuestNames,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import { formatAvailabilityRejection } from "@faunaday/shared/domains/boarding/formatters/stays";
import { getStayInput, type StaySchedule } from "@faunaday/shared/domains/boarding/schemas/stay";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import {
  getPlannedBoxIds,
  planBoxMoves,
  planGuestStays,
  type GuestPlan,
} from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { addDays, toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import { compact, isNotNil, uniq } from "es-toolkit";
import Banknote from "lucide-react-native/icons/banknote";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { useNowMs, useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { getBoxGroup } from "../editor/BoxPicker";
import { GuestBoxPicker, SelectedBoxRow } from "../editor/BoxSelection";
import { BoxNotices, GuestNotices } from "../editor/GuestNotices";
import { DepartureError, StayTimeField } from "../editor/StayTimeField";
import { useBoxLocation } from "../stayHooks";

const EXTRA_NIGHT_COUNTS = [1, 2, 7];

/** Planning checks every box, so it starts when the sheet first opens. */
function useHasOpened(isOpen: boolean): boolean {
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  return hasOpened;
}

interface RescheduleSheetProps extends PropsWithChildren<SheetProps> {
  title: string;
  savedStays: Household;
  /** In the order of savedStays. */
  plans: readonly GuestPlan[];
}

function RescheduleSheet({
  savedStays,
  plans,
  children,
  ...sheetProps
}: RescheduleSheetProps): ReactNode {
  const workspace = useWorkspace();
  const mutations = compact(
    savedStays.map((savedStay, index) => {
      const stay = plans[index]?.stays[0];
      return stay && buildStayUpdate(savedStay, stay);
    }),
  );
  const isRejected = plans.some(({ availability }) => formatAvailabilityRejection(availability));

  async function saveChanges(): Promise<void> {
    if (await reportOutcome(workspace.saveMutations(...mutations), t("boarding.saved")))
      sheetProps.onClose();
  }

  const saveButton = (
    <Button
      label={t("common.save")}
      isDisabled={isRejected || mutations.length === 0}
      onPress={saveChanges}
    />
  );
  return (
    <BottomSheet {...sheetProps} footer={saveButton}>
      {children}
    </BottomSheet>
  );
}

export function ExtendStaySheet({
  stay,
  isOpen,
  onClose,
}: SheetProps & { stay: StayRead }): ReactNode {
  const location = useBoxLocation(stay.boxId);
  const { timezone } = location;
  const today = useToday();
  const nowMs = useNowMs();
  const [changes, setChanges] = useState<Partial<StaySchedule>>({});
  const [isPickerRequested, setIsPickerRequested] = useState(false);
  const schedule = { ...getStayInput(stay, timezone), ...changes };
  const hasOpened = useHasOpened(isOpen);
  const plans = useCacheSelector((cache) =>
    hasOpened ? planGuestStays(cache, schedule, { savedStay: stay, location, nowMs }) : [],
  );
  const needsAnotherBox = plans.some(
    ({ availability: { selectedBox } }) =>
      selectedBox && ["full", "shared"].includes(getBoxGroup(selectedBox)),
  );
  const plannedDate = toLocalDate(stay.plannedOut, timezone);
  const nightOptions = EXTRA_NIGHT_COUNTS.map((count) => ({
    value: addDays(plannedDate < today ? today : plannedDate, count),
    label: t("boarding.detail.addNights", { count }),
  }));

  function changeSchedule(nextChanges: Partial<StaySchedule>): void {
    setChanges({ ...changes, ...nextChanges });
  }

  function closeSheet(): void {
    setChanges({});
    setIsPickerRequested(false);
    onClose();
  }

  return (
    <RescheduleSheet
      title={t("boarding.detail.extend")}
      savedStays={[stay]}
      plans={plans}
      isOpen={isOpen}
      onClose={closeSheet}
    >
      {stay.kind === "boarding" && (
        <ChipGroup
          label={t("boarding.detail.extend")}
          options={nightOptions}
          value={schedule.departureDate}
          onChange={(departureDate) => changeSchedule({ departureDate })}
        />
      )}
      <StayTimeField event="departure" schedule={schedule} onChange={changeSchedule} />
      <DepartureError schedule={schedule} />
      <GuestNotices plans={plans} timezone={timezone} />
      {stay.kind === "boarding" && isNotNil(stay.priceMinor) && (
        <Notice tone="neutral" icon={Banknote} title={t("boarding.detail.fixedPrice")} />
      )}
      {isPickerRequested || needsAnotherBox ? (
        <GuestBoxPicker
          plans={plans}
          onChange={(boxIds) => {
            changeSchedule({ boxIds });
            setIsPickerRequested(false);
          }}
        />
      ) : (
        <ListCard>
          <SelectedBoxRow plans={plans} onChange={() => setIsPickerRequested(true)} />
        </ListCard>
      )}
    </RescheduleSheet>
  );
}

interface MoveBoxSheetProps extends SheetProps {
  stays: Household;
  /** The guests are about to check in, so the box must be available from now. */
  isArriving?: boolean;
}

export function MoveBoxSheet({ stays, isArriving, isOpen, onClose }: MoveBoxSheetProps): ReactNode {
  const location = useBoxLocation(stays[0].boxId);
  const nowMs = useNowMs();
  const [selectedBoxIds, setSelectedBoxIds] = useState<StaySchedule["boxIds"]>();
  const boxIds =
    selectedBoxIds ?? Object.fromEntries(stays.map(({ animalId, boxId }) => [animalId, boxId]));
  const hasOpened = useHasOpened(isOpen);
  const plans = useCacheSelector((cache) =>
    hasOpened ? planBoxMoves(cache, stays, boxIds, { location, nowMs, isArriving }) : [],
  );
  const assignments = useCacheSelector((cache) =>
    plans.map((plan) =>
      joinDetails(
        formatGuestNames(cache, [plan]),
        formatBoxNames(cache, plan.stays) || t("boarding.availability.chooseBox"),
      ),
    ),
  );
  const isSplit = uniq(Object.values(getPlannedBoxIds(plans))).length > 1;

  function closeSheet(): void {
    setSelectedBoxIds(undefined);
    onClose();
  }

  return (
    <RescheduleSheet
      title={t("boarding.detail.move")}
      savedStays={stays}
      plans={plans}
      isOpen={isOpen}
      onClose={closeSheet}
    >
      <BoxNotices plans={plans} timezone={location.timezone} />
      {isSplit && <Notice tone="accent" icon={LayoutGrid} title={assignments.join("\n")} />}
      <GuestBoxPicker plans={plans} onChange={setSelectedBoxIds} />
    </RescheduleSheet>
  );
}
