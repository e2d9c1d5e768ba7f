import { dateField } from "@faunaday/shared/forms/fields";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

export interface CalendarPosition {
  /** Undefined follows today's date. */
  date?: string;
  view: "month" | "day";
}

/**
 * The position is state, because a navigation renders every navigator. A link's parameters override
 * it until the user's next change, which removes them so that the same link works again.
 */
export function useCalendarPosition(): [
  CalendarPosition,
  (changes: Partial<CalendarPosition>) => void,
] {
  const { date, view } = useLocalSearchParams<{ date?: string; view?: string }>();
  const [selectedPosition, setSelectedPosition] = useState<CalendarPosition>({ view: "day" });
  const isLinked = Boolean(date ?? view);
  const position: CalendarPosition = isLinked
    ? { date: dateField.safeParse(date).data, view: view === "month" ? "month" : "day" }
    : selectedPosition;

  function changePosition(changes: Partial<CalendarPosition>): void {
    setSelectedPosition({ ...position, ...changes });
    if (isLinked) router.setParams({ date: undefined, view: undefined });
  }

  return [position, changePosition];
}
