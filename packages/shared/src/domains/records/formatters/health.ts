import { formatDate } from "../../../formatters/dates";
import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { HealthRecordRead, MedicineRead } from "../../../types/api";

export function formatVaccineDetails({ batchNumber, nextDueOn }: HealthRecordRead): string {
  return joinDetails(
    batchNumber ? t("health.batch", { batchNumber }) : t("health.noBatch"),
    nextDueOn
      ? t("health.nextDueOn", { date: formatDate(nextDueOn, "dayMonthYear") })
      : t("health.noDueDate"),
  );
}

export function formatMedicineCourse({ quantity, endsOn }: MedicineRead): string {
  return joinDetails(
    quantity && t("health.medicines.quantity", { quantity }),
    endsOn
      ? t("health.medicines.until", { date: formatDate(endsOn, "dayMonthYear") })
      : t("health.medicines.fields.isOngoing"),
  );
}
