import { useLocalSearchParams, useNavigation } from "expo-router";
import { useDeferredValue, useEffect, useState } from "react";

type Params = Partial<Record<string, string>>;

/**
 * The screen's search parameters, and their setter. Changing the URL renders every navigator, so
 * the screen shows a change first and the URL follows after that frame.
 */
export function useOptimisticParams(): [Params, (changes: Params) => void] {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const urlParams = useLocalSearchParams<Record<string, string>>();
  const [pendingParams, setPendingParams] = useState<Params>();
  const deferredParams = useDeferredValue(pendingParams);

  useEffect(() => {
    if (deferredParams) navigation.setParams(deferredParams);
  }, [navigation, deferredParams]);

  const isUrlCurrent = Object.entries(pendingParams ?? {}).every(
    ([name, value]) => urlParams[name] === value,
  );
  if (pendingParams && pendingParams === deferredParams && isUrlCurrent)
    setPendingParams(undefined);

  return [
    { ...urlParams, ...pendingParams },
    (changes) => setPendingParams((params) => ({ ...params, ...changes })),
  ];
}
