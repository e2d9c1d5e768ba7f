import { z } from "zod";

import { createEnumField, clockTimeField, dateField, longTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { DiaryCategory } from "../../../types/api";
import { localFileSchema } from "../../records/schemas/media";

export const diaryCategoryField = z.enum(["meal", "walk", "health", "note"]);

export const diaryEntrySchema = z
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

export type DiaryEntryValues = z.output<typeof diaryEntrySchema>;
