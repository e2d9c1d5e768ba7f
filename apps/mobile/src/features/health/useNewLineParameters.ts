import { dateField } from "@faunaday/shared/forms/fields";
import { useLocalSearchParams } from "expo-router";

import { useToday } from "@/stores/clock";

/** The report that opened this editor, if any, and the date for a new entry. */
export function useNewLineParameters(): { visitReportId: string | null; date: string } {
  const today = useToday();
  const { visitReportId, date } = useLocalSearchParams<{ visitReportId?: string; date?: string }>();
  return { visitReportId: visitReportId ?? null, date: dateField.safeParse(date).data ?? today };
}
