import { sumBy } from "es-toolkit";
import { z } from "zod";

import {
  createEnumField,
  clockTimeField,
  dateField,
  longTextField,
  optionalLineField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { AppointmentPlace } from "../../../types/api";
import { MINUTES_PER_DAY } from "../rules/dayLayout";

export const MAX_REPEAT_COUNT = 52;
const MAX_ITEM_COUNT = 20;

export const appointmentItemsField = z
  .array(
    z.object({
      treatmentTypeId: z.string(),
      minutes: z.number(),
      priceMinor: z.int().nullish(),
      isCustomPrice: z.boolean().nullish(),
    }),
  )
  .min(1, t("appointments.editor.treatmentRequired"))
  .max(MAX_ITEM_COUNT, t("appointments.editor.tooManyTreatments", { maximum: MAX_ITEM_COUNT }))
  .refine(
    (items) => sumBy(items, (item) => item.minutes) <= MINUTES_PER_DAY,
    t("appointments.editor.tooLong"),
  );

const noticeChannelField = z.enum(["none", "text", "email"]);

/** How the client is told of a move or a cancellation. */
export type NoticeChannel = z.output<typeof noticeChannelField>;

export const appointmentSchema = z
  .object({
    animalId: z.string().min(1, t("appointments.editor.animalRequired")),
    items: appointmentItemsField,
    /** Other animals of the same client, each booked straight after the previous one. */
    companions: z.array(z.object({ animalId: z.string(), items: appointmentItemsField })),
    date: dateField,
    clockTime: clockTimeField,
    staffUserId: z.string(),
    place: createEnumField<AppointmentPlace>(),
    address: optionalLineField,
    notes: longTextField,
    isRepeating: z.boolean(),
    repeatIntervalWeeks: z.number(),
    repeatCount: z.number(),
    /** Whether an edit also applies to the later appointments of the series. */
    includesLater: z.boolean(),
    noticeChannel: noticeChannelField,
    /** Whether a new booking becomes a session of its animal's active treatment plan. */
    joinsPlan: z.boolean(),
  })
  .refine(({ place, address }) => place === "onsite" || address !== null, {
    path: ["address"],
    message: t("appointments.editor.addressRequired"),
  });

export type AppointmentFormInput = z.input<typeof appointmentSchema>;
export type AppointmentFormValues = z.output<typeof appointmentSchema>;
