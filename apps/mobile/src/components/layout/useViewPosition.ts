import { dateField } from "@faunaday/shared/forms/fields";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

export interface ViewPosition<View> {
  /** Undefined follows today's date. */
  date?: string;
  view: View;
}

/**
 * The position is state, because a navigation renders every navigator. A link's parameters override
 * it until the user's next change, which removes them so that the same link works again.
 */
export function useViewPosition<View extends string>(
  views: readonly [defaultView: View, ...otherViews: View[]],
): [ViewPosition<View>, (changes: Partial<ViewPosition<View>>) => void] {
  const { date, view } = useLocalSearchParams<{ date?: string; view?: string }>();
  const [selectedPosition, setSelectedPosition] = useState<ViewPosition<View>>({ view: views[0] });
  const linkedPosition: ViewPosition<View> | undefined =
    (date ?? view)
      ? {
          date: dateField.safeParse(date).data,
          view: views.find((name) => name === view) ?? views[0],
        }
      : undefined;

  function changePosition(changes: Partial<ViewPosition<View>>): void {
    setSelectedPosition((position) => ({ ...(linkedPosition ?? position), ...changes }));
    if (linkedPosition) router.setParams({ date: undefined, view: undefined });
  }

  return [linkedPosition ?? selectedPosition, changePosition];
}
