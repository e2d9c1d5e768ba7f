import type { RecordCache, TrackedRead } from "./RecordCache";

/** Keeps the result of read until a collection that it used changes. */
export function memoiseRead<Result>(cache: RecordCache, read: () => Result): () => Result {
  let lastRead: TrackedRead<Result> | undefined;
  return () => {
    if (!lastRead || !cache.isReadCurrent(lastRead)) lastRead = cache.trackRead(read);
    return lastRead.result;
  };
}

/** For a costly selector that several components call: applies memoiseRead to its last call. */
export function memoiseSelector<Parameters extends unknown[], Result>(
  selector: (cache: RecordCache, ...parameters: Parameters) => Result,
): (cache: RecordCache, ...parameters: Parameters) => Result {
  const lastCalls = new WeakMap<RecordCache, { parameters: Parameters; getResult: () => Result }>();
  return (cache, ...parameters) => {
    const lastCall = lastCalls.get(cache);
    if (lastCall?.parameters.every((parameter, index) => parameter === parameters[index]))
      return lastCall.getResult();

    const getResult = memoiseRead(cache, () => selector(cache, ...parameters));
    lastCalls.set(cache, { parameters, getResult });
    return getResult();
  };
}
