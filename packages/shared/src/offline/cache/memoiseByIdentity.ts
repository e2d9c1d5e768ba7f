/**
 * For a function of one record or one list of the cache, which keeps its identity until it changes.
 * A result is freed together with its input.
 */
export function memoiseByIdentity<Input extends object, Result extends object>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (!result) {
      result = computeResult(input);
      results.set(input, result);
    }
    return result;
  };
}
