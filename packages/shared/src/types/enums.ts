/**
 * Returns a function that looks up the entry for a value of an API enum. A newer server can send a
 * value that this app does not know, and that gets fallback.
 */
export function createEnumLookup<Value extends string, Entry>(
  entries: Record<Value, Entry>,
  fallback: NoInfer<Entry>,
): (value: Value) => Entry {
  return (value) => entries[value] ?? fallback;
}
