export function listInvalidFields(schema, input) {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return [...new Set(issues.map(({ path }) => path.join(".")))];
}
