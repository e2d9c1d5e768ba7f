import { compact, uniqBy } from "es-toolkit";

import { formatClientName } from "../../../formatters/names";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead, ClientRead } from "../../../types/api";
import { extractDigits, foldText, normaliseMicrochip } from "../rules/textSearch";

/** The suffix of a phone number is the same with or without its country code and trunk zero. */
const PHONE_SUFFIX_LENGTH = 8;
const MIN_PHONE_DIGIT_COUNT = 6;

type ClientIdentity = Pick<ClientRead, "id" | "firstName" | "lastName" | "phone" | "email">;

export interface DuplicateClient {
  client: ClientRead;
  reason: "phone" | "email" | "name";
}

function getPhoneKeys({ phone }: ClientIdentity): string[] {
  const digits = extractDigits(phone ?? "").slice(-PHONE_SUFFIX_LENGTH);
  const isPlaceholder = digits.length < MIN_PHONE_DIGIT_COUNT || new Set(digits).size === 1;
  return isPlaceholder ? [] : [digits];
}

function getEmailKeys({ email }: ClientIdentity): string[] {
  return compact([email?.trim().toLowerCase()]);
}

function getNameKeys(client: ClientIdentity): string[] {
  const words = foldText(formatClientName(client)).split(/[\s-]+/);
  return compact([words.sort().join(" ")]);
}

const DUPLICATE_CRITERIA = [
  { reason: "phone", getKeys: getPhoneKeys },
  { reason: "email", getKeys: getEmailKeys },
  { reason: "name", getKeys: getNameKeys },
] as const;

/** Other clients with the same phone, email or name, each with its highest-priority reason. */
export function listDuplicateClients(
  cache: RecordCache,
  identity: ClientIdentity,
): DuplicateClient[] {
  const matches = DUPLICATE_CRITERIA.flatMap(({ reason, getKeys }) =>
    getKeys(identity)
      .flatMap((key) => cache.listByKey("clients", getKeys, key))
      .map((client) => ({ client, reason })),
  );
  return uniqBy(matches, ({ client }) => client.id).filter(
    ({ client }) => client.id !== identity.id,
  );
}

function getMicrochipKeys({ microchip }: AnimalRead): string[] {
  return compact([normaliseMicrochip(microchip ?? "")]);
}

export function findDuplicateAnimal(
  cache: RecordCache,
  { id, microchip }: { id: string; microchip: string },
): AnimalRead | undefined {
  const key = normaliseMicrochip(microchip);
  if (key === "") return undefined;
  return cache.listByKey("animals", getMicrochipKeys, key).find((animal) => animal.id !== id);
}
