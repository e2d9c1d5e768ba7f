import { logError } from "@faunaday/shared/logging/logger";
import { useState } from "react";

import { useWorkspace } from "@/stores/workspace";

/** State that this device stores under key for the member and the organisation. */
export function usePreference<Value>(key: string): [Value | undefined, (value: Value) => void] {
  const { preferences } = useWorkspace();
  const [value, setValue] = useState(() => preferences.getValue<Value>(key));

  function storeValue(nextValue: Value): void {
    setValue(nextValue);
    preferences
      .setValue(key, nextValue)
      .catch((error: unknown) => logError(`Storing the preference key=${key} failed`, error));
  }

  return [value, storeValue];
}
