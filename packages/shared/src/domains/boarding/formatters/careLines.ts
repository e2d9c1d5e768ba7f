import { capitalize, compact } from "es-toolkit";

import { joinDetails } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { CareLine } from "../../../types/api";

const FREQUENCY_KEYS = ["once", "twice", "thrice"] as const;

/** "Own kibble, 150 g" */
export function formatCareLine({ name, directions }: CareLine): string {
  return compact([name, directions]).join(", ");
}

/** "Morning, evening" */
export function formatCareRounds({ rounds }: CareLine): string {
  return capitalize(rounds.map((round) => t(`round.names.${round}`)).join(", "));
}

/** The rounds of a confirmed line, and otherwise that it is unconfirmed. */
export function formatCareSchedule(line: CareLine): string {
  return line.confirmedAt ? formatCareRounds(line) : t("round.care.unconfirmed");
}

/** "Own kibble, twice a day · Insulin, once a day" */
export function summariseCareLines(lines: readonly CareLine[]): string {
  const summaries = lines.map(({ name, rounds }) => {
    const frequencyKey = FREQUENCY_KEYS[rounds.length - 1];
    return name && frequencyKey ? `${name}, ${t(`round.care.frequencies.${frequencyKey}`)}` : name;
  });
  return joinDetails(...summaries);
}
