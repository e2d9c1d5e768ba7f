import { z } from "zod";

import { formatDate } from "../../../formatters/dates";
import { createEnumField, clockTimeField, dateField, longTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { toLocalDate } from "../../../time/time";
import type { DiaryCategory, DiaryEntryRead, StayRead } from "../../../types/api";
import { localFileSchema } from "../../records/schemas/media";

export const diaryCategoryField = z.enum(["meal", "walk", "health", "note"]);

const diaryEntryFields = z
  .object({
    category: createEnumField<DiaryCategory>(),
    text: longTextField,
    date: dateField,
    clockTime: clockTimeField,
    mediaId: z.string().nullable(),
    /** A photo that has been picked but not queued. It replaces mediaId on saving. */
    pickedPhoto: localFileSchema.nullable(),
  })
  .refine(({ text, mediaId, pickedPhoto }) => text !== "" || mediaId || pickedPhoto, {
    path: ["text"],
    message: t("boarding.errors.diary_entry_empty"),
  });

export type DiaryEntryValues = z.output<typeof diaryEntryFields>;

export function createDiaryEntrySchema(
  stay: StayRead,
  timezone: string,
  savedEntry?: DiaryEntryRead,
): typeof diaryEntryFields {
  const savedDate = savedEntry && toLocalDate(savedEntry.at, timezone);
  // By a slow device clock, the check-in may be in the future.
  const arrival = stay.checkedInAt
    ? Math.min(Date.parse(stay.checkedInAt), Date.now())
    : stay.plannedIn;
  const firstDate = toLocalDate(arrival, timezone);
  const lastDate = stay.checkedOutAt && toLocalDate(stay.checkedOutAt, timezone);

  function findDateError(date: string): string | undefined {
    if (date < firstDate)
      return t("validation.outsideStay.before", { date: formatDate(firstDate, "dayMonth") });
    if (lastDate && date > lastDate)
      return t("validation.outsideStay.after", { date: formatDate(lastDate, "dayMonth") });
    return undefined;
  }

  return diaryEntryFields.superRefine(({ date }, context) => {
    const message = date !== savedDate && findDateError(date);
    if (message) context.addIssue({ code: "custom", path: ["date"], message });
  });
}
