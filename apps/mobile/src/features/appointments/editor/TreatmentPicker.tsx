import { TREATMENT_MINUTES_LIMITS } from "@faunaday/shared/domains/identity/schemas/settings";
import { listActiveTreatmentTypes } from "@faunaday/shared/domains/identity/selectors/organisation";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentItemInput, TreatmentTypeRead } from "@faunaday/shared/types/api";
import { compact, uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/forms/Field";
import { ListCard } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ColorDot } from "@/components/ui/ColorDot";
import { Notice } from "@/components/ui/Notice";
import { NumberStepper } from "@/components/ui/NumberStepper";
import { TextButton } from "@/components/ui/TextButton";
import { ItemPriceButton } from "@/features/billing/prices/ItemPriceButton";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";

import { listTreatments } from "../useAppointmentSummary";

const DURATION_STEP_MINUTES = 5;

function NoTreatmentsNotice(): ReactNode {
  const canAdd = useAccess().manager;
  return (
    <Notice
      tone="neutral"
      title={t("appointments.editor.noTreatmentTypes")}
      message={canAdd ? undefined : t("appointments.editor.askForTreatmentTypes")}
      trailing={
        canAdd && (
          <TextButton
            label={t("settings.treatments.add")}

            onPress={() => router.push("/settings/treatments/new")}
          />
        )
      }
    />
  );
}

export interface TreatmentPickerProps {
  items: readonly AppointmentItemInput[];
  onChange: (items: AppointmentItemInput[]) => void;
  error?: string;
  /** A saved appointment's items keep the prices that they were booked at. */
  appointmentId?: string;
}

export function TreatmentPicker({
  items,
  onChange,
  error,
  appointmentId = "",
}: TreatmentPickerProps): ReactNode {
  const selectedIds = items.map((item) => item.treatmentTypeId);
  const treatments = useCacheSelector((cache) => listTreatments(cache, items));
  // An inactive type is listed while it is selected, so that it can be deselected.
  const treatmentTypes = useCacheSelector((cache) =>
    uniq([
      ...listActiveTreatmentTypes(cache),
      ...compact(selectedIds.map((id) => cache.getRecord("treatmentTypes", id))),
    ]),
  );

  function toggleTreatment({ id, defaultMinutes }: TreatmentTypeRead): void {
    onChange(
      selectedIds.includes(id)
        ? items.filter((item) => item.treatmentTypeId !== id)
        : [...items, { treatmentTypeId: id, minutes: defaultMinutes }],
    );
  }

  function changeItem(changedIndex: number, changes: Partial<AppointmentItemInput>): void {
    onChange(items.map((item, index) => (index === changedIndex ? { ...item, ...changes } : item)));
  }

  return (
    <>
      {treatmentTypes.length === 0 && <NoTreatmentsNotice />}
      <View className="flex-row flex-wrap gap-2">
        {treatmentTypes.map((treatmentType) => (
          <Chip
            key={treatmentType.id}
            role="checkbox"
            label={treatmentType.name}
            leading={<ColorDot color={treatmentType.colorHex} />}
            isSelected={selectedIds.includes(treatmentType.id)}
            onPress={() => toggleTreatment(treatmentType)}
          />
        ))}
      </View>
      {treatments.length > 0 && (
        <ListCard>
          {treatments.map(({ name, colorHex, minutes }, index) => (
            <View key={index} className="px-cardPadding py-2.5">
              <NumberStepper
                label={name}
                leading={<ColorDot color={colorHex} size={12} />}
                detail={
                  items[index] && (
                    <ItemPriceButton
                      appointmentId={appointmentId}
                      item={items[index]}
                      isCompact
                      onChange={(price) => changeItem(index, price)}
                    />
                  )
                }
                value={minutes}
                {...TREATMENT_MINUTES_LIMITS}
                step={DURATION_STEP_MINUTES}
                formatValue={(value) => t("units.minutes", { minutes: value })}
                onChange={(value) => changeItem(index, { minutes: value })}
              />
            </View>
          ))}
        </ListCard>
      )}
      <FieldError message={error} />
    </>
  );
}
