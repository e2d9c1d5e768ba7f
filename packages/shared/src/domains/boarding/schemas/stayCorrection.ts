import { z } from "zod";

import { clockTimeField, dateField, nameField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { resolveInstant } from "../../../time/resolveInstant";
import { toClockTime, toLocalDate } from "../../../time/time";
import type { StayFields } from "../rules/stays";
import { getArrivalTime, getDepartureTime } from "../selectors/stays";

const correctionFields = z.object({
  arrivalDate: dateField,
  arrivalTime: clockTimeField,
  /** These two are ignored until the check-out is recorded. */
  departureDate: dateField,
  departureTime: clockTimeField,
  reason: nameField,
});

export type StayCorrectionInput = z.input<typeof correctionFields>;

/** Has only the times that changed. */
export interface StayCorrectionValues {
  checkedInAt?: string;
  checkedOutAt?: string;
  reason: string;
}

export function createStayCorrectionSchema(
  stay: StayFields,
  timezone: string,
): z.ZodType<StayCorrectionValues, StayCorrectionInput> {
  return correctionFields.transform((values, context) => {
    const addError = (field: keyof StayCorrectionInput, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    const checkedInAt = resolveInstant(
      values.arrivalDate,
      values.arrivalTime,
      timezone,
      getArrivalTime(stay),
    );
    const checkedOutAt =
      stay.checkedOutAt &&
      resolveInstant(values.departureDate, values.departureTime, timezone, stay.checkedOutAt);
    const changes = {
      ...(checkedInAt !== stay.checkedInAt && { checkedInAt }),
      ...(checkedOutAt && checkedOutAt !== stay.checkedOutAt && { checkedOutAt }),
    };

    if (Object.keys(changes).length === 0)
      addError("arrivalTime", t("stayMovements.correction.unchanged"));
    if (changes.checkedInAt && Date.parse(changes.checkedInAt) > Date.now())
      addError("arrivalTime", t("boarding.errors.stay_time_in_future"));
    if (changes.checkedOutAt && Date.parse(changes.checkedOutAt) > Date.now())
      addError("departureTime", t("boarding.errors.stay_time_in_future"));
    if (checkedOutAt && Date.parse(checkedOutAt) < Date.parse(checkedInAt))
      addError("departureTime", t("boarding.errors.departure_before_arrival"));
    return { ...changes, reason: values.reason };
  });
}

export function getStayCorrectionInput(stay: StayFields, timezone: string): StayCorrectionInput {
  const [arrival, departure] = [getArrivalTime(stay), getDepartureTime(stay)];
  return {
    arrivalDate: toLocalDate(arrival, timezone),
    arrivalTime: toClockTime(arrival, timezone),
    departureDate: toLocalDate(departure, timezone),
    departureTime: toClockTime(departure, timezone),
    reason: "",
  };
}
