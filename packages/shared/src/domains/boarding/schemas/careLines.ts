import { xor } from "es-toolkit";
import { z } from "zod";

import { createEnumField, lineField, nameField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { generateId } from "../../../offline/storage/ids";
import { getCurrentInstant } from "../../../time/time";
import type { CareKind, CareLine, Round } from "../../../types/api";
import { ROUNDS } from "../rules/rounds";

export const MAX_CARE_LINE_COUNT = 20;

export const careLineSchema = z
  .object({
    id: z.string(),
    kind: createEnumField<CareKind>(),
    name: nameField,
    directions: lineField,
    rounds: z.array(createEnumField<Round>()),
    confirmedAt: z.string().nullable(),
  })
  .refine(({ confirmedAt, rounds }) => !confirmedAt || rounds.length > 0, {
    path: ["rounds"],
    message: t("round.care.roundRequired"),
  })
  .refine(
    ({ confirmedAt, kind, directions }) => !confirmedAt || kind !== "medicine" || directions,
    {
      path: ["directions"],
      message: t("round.care.doseRequired"),
    },
  );

export const careLinesField = z
  .array(careLineSchema)
  .max(MAX_CARE_LINE_COUNT, t("round.care.tooManyLines", { maximum: MAX_CARE_LINE_COUNT }));

export const careLinesSchema = z.object({ careLines: careLinesField });

/** A medicine has no default rounds: the user must choose them. */
export function createCareLine(kind: CareKind): CareLine {
  return {
    id: generateId(),
    kind,
    name: "",
    directions: "",
    rounds: kind === "food" ? ["morning", "evening"] : [],
    confirmedAt: getCurrentInstant(),
  };
}

export function confirmCareLine(line: CareLine): CareLine {
  return { ...line, confirmedAt: getCurrentInstant() };
}

/** Adding a round renews confirmedAt, so that its earlier doses are not reported as missed. */
export function toggleCareRound(line: CareLine, round: Round): CareLine {
  const rounds = xor(line.rounds, [round]).sort(
    (first, second) => ROUNDS.indexOf(first) - ROUNDS.indexOf(second),
  );
  return { ...(rounds.includes(round) ? confirmCareLine(line) : line), rounds };
}
