import { useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useEffect, useState } from "react";

type Params = Partial<Record<string, string>>;

/** Returns the function that cancels task. */
function runAfterNextFrame(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
  };
}

/**
 * The screen's search parameters, and their setter. Changing the URL renders every navigator, so
 * the screen shows a change first and the URL follows after that frame.
 */
export function useOptimisticParams(): [Params, (changes: Params) => void] {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const urlParams = useLocalSearchParams<Record<string, string>>();
  const [pendingParams, setPendingParams] = useState<Params>();

  useEffect(() => {
    if (!pendingParams) return;
    return runAfterNextFrame(() => {
      navigation.setParams(pendingParams);
      setPendingParams((params) => (params === pendingParams ? undefined : params));
    });
  }, [navigation, pendingParams]);

  const setParams = useCallback(
    (changes: Params) => setPendingParams((params) => ({ ...params, ...changes })),
    [],
  );
  return [{ ...urlParams, ...pendingParams }, setParams];
}
