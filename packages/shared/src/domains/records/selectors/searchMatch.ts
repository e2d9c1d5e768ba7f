import { formatMicrochip } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { createTextMatcher, foldText, normaliseMicrochip } from "../rules/textSearch";

function listSearchedValues(cache: RecordCache, record: ClientRead | AnimalRead): string[] {
  const isAnimal = "species" in record;
  const client = isAnimal ? cache.getRecord("clients", record.clientId) : record;
  const animals = isAnimal ? [record] : cache.listByField("animals", "clientId", record.id);
  return [
    client?.phone ?? "",
    client?.email ?? "",
    ...animals.flatMap(({ name, microchip }) => [name, formatMicrochip(microchip ?? "")]),
  ];
}

/** The value through which query finds record. Undefined if visibleText already shows it. */
export function findHiddenMatch(
  cache: RecordCache,
  record: ClientRead | AnimalRead,
  { query, visibleText }: { query: string; visibleText: string },
): string | undefined {
  const matchesText = createTextMatcher(query);
  const foldedText = foldText(visibleText);
  if (matchesText(foldedText)) return undefined;
  // normaliseMicrochip also removes a phone number's punctuation.
  const match = listSearchedValues(cache, record).find((value) =>
    matchesText([foldedText, foldText(value), normaliseMicrochip(value)].join("\n")),
  );
  return match && !visibleText.includes(match) ? match : undefined;
}
