/** A list from the cache keeps its identity until one of its records changes, and so does the result. */
export function memoiseByList<R, Result>(
  deriveResult: (records: readonly R[]) => Result,
): (records: readonly R[]) => Result {
  const resultsByList = new WeakMap<readonly R[], Result>();
  return (records) => {
    const result = resultsByList.get(records) ?? deriveResult(records);
    resultsByList.set(records, result);
    return result;
  };
}
