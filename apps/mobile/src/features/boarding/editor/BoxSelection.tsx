import { formatGuestNames } from "@faunaday/shared/domains/boarding/formatters/guests";
import type { StaySchedule } from "@faunaday/shared/domains/boarding/schemas/stay";
import type { BoxAvailability } from "@faunaday/shared/domains/boarding/selectors/stayAvailability";
import {
  fillBox,
  getPlannedBoxIds,
  type GuestPlan,
} from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { groupBy } from "es-toolkit";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState, type PropsWithChildren, type ReactNode } from "react";

import { Field } from "@/components/forms/Field";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";

import { BoxPicker, getBoxGroup } from "./BoxPicker";

/** The guests that are planned into one box. */
type BoxPlans = readonly GuestPlan[];

function describeSelectedBox(selectedBox: BoxAvailability | undefined, guestCount: number): string {
  if (!selectedBox) return t("boarding.availability.noSuggestion");
  const group = getBoxGroup(selectedBox);
  if (group !== "empty" || guestCount === 1) return t(`boarding.availability.groups.${group}`);
  if (guestCount > selectedBox.freePlaceCount) return t("boarding.availability.groups.full");
  return t(`boarding.availability.${guestCount === 2 ? "roomForBoth" : "roomForAll"}`, {
    count: guestCount,
  });
}

interface SelectedBoxRowProps {
  plans: BoxPlans;
  showsGuestNames?: boolean;
  onChange: () => void;
}

export function SelectedBoxRow({
  plans,
  showsGuestNames,
  onChange,
}: SelectedBoxRowProps): ReactNode {
  const selectedBox = plans[0]?.availability.selectedBox;
  const name = useCacheSelector((cache) => formatGuestNames(cache, plans));
  return (
    <ListItem
      title={joinDetails(
        selectedBox?.box.name ?? t("boarding.availability.chooseBox"),
        showsGuestNames && name,
      )}
      subtitle={describeSelectedBox(selectedBox, plans.length)}
      leading={
        <IconBadge icon={LayoutGrid} tone={selectedBox?.box.isGroupArea ? "daycare" : "boarding"} />
      }
      action={
        <TextButton
          label={t(selectedBox ? "common.change" : "common.choose")}
          accessibilityLabel={t(
            `boarding.availability.${selectedBox ? "changeBox" : "chooseBoxFor"}`,
            { name },
          )}
          onPress={onChange}
        />
      }
    />
  );
}

interface GuestBoxPickerProps {
  plans: readonly GuestPlan[];
  /** Undefined selects a box for all the guests. */
  initialAnimalId?: string;
  onChange: (boxIds: StaySchedule["boxIds"]) => void;
}

/** A BoxPicker for all the guests together, or for one of them while the others keep their boxes. */
export function GuestBoxPicker({
  plans,
  initialAnimalId,
  onChange,
}: GuestBoxPickerProps): ReactNode {
  const [animalId, setAnimalId] = useState(initialAnimalId);
  const guestOptions = useCacheSelector((cache) =>
    plans.map((plan) => ({ value: plan.animalId, label: formatGuestNames(cache, [plan]) })),
  );
  const availability = plans.find((plan) => !animalId || plan.animalId === animalId)?.availability;

  function selectBox(option: BoxAvailability): void {
    onChange(
      animalId ? { ...getPlannedBoxIds(plans), [animalId]: option.box.id } : fillBox(option, plans),
    );
  }

  return (
    <>
      {plans.length > 1 && (
        <Field label={t("boarding.availability.guests")}>
          <ChipGroup
            label={t("boarding.availability.guests")}
            options={[
              { value: undefined, label: t("boarding.availability.allGuests") },
              ...guestOptions,
            ]}
            value={animalId}
            onChange={setAnimalId}
          />
        </Field>
      )}
      {availability && <BoxPicker availability={availability} onSelect={selectBox} />}
    </>
  );
}

/** A card with a row for each selected box, followed by children. */
export function BoxSelection({
  plans,
  onChange,
  children,
}: PropsWithChildren<Omit<GuestBoxPickerProps, "initialAnimalId">>): ReactNode {
  const [sheet, setSheet] = useState<{ isOpen: boolean; animalId?: string }>({ isOpen: false });
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });
  const planGroups = Object.values(
    groupBy(plans, ({ availability }) => availability.selectedBox?.box.id ?? ""),
  );
  const isSplit = planGroups.length > 1;

  return (
    <>
      <ListCard>
        {planGroups.map((boxPlans) => (
          <SelectedBoxRow
            key={boxPlans[0]?.animalId}
            plans={boxPlans}
            showsGuestNames={isSplit}
            onChange={() =>
              setSheet({ isOpen: true, animalId: isSplit ? boxPlans[0]?.animalId : undefined })
            }
          />
        ))}
        {children}
      </ListCard>
      <BottomSheet
        title={t("boarding.availability.chooseBox")}
        isOpen={sheet.isOpen}
        onClose={closeSheet}
      >
        <GuestBoxPicker
          key={sheet.animalId}
          plans={plans}
          initialAnimalId={sheet.animalId}
          onChange={(boxIds) => {
            onChange(boxIds);
            closeSheet();
          }}
        />
      </BottomSheet>
    </>
  );
}
