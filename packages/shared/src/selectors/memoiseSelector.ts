import type { RecordCache } from "../offline/RecordCache";

/** For a costly selector that several components call: keeps its last result until the cache changes. */
export function memoiseSelector<Parameters extends unknown[], Result>(
  selector: (cache: RecordCache, ...parameters: Parameters) => Result,
): (cache: RecordCache, ...parameters: Parameters) => Result {
  const lastCalls = new WeakMap<RecordCache, { inputs: unknown[]; result: Result }>();
  return (cache, ...parameters) => {
    const inputs = [cache.getRevision(), ...parameters];
    const lastCall = lastCalls.get(cache);
    if (lastCall?.inputs.every((input, index) => input === inputs[index])) return lastCall.result;

    const result = selector(cache, ...parameters);
    lastCalls.set(cache, { inputs, result });
    return result;
  };
}
