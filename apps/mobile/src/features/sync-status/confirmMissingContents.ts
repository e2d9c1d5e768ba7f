import { formatMediaName } from "@faunaday/shared/domains/records/formatters/media";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { MissingContents } from "@faunaday/shared/offline/session/documentContents";
import { uniq } from "es-toolkit";

import { confirmAction } from "@/stores/feedback";

import { describeChange } from "./describeChange";

const MAX_LISTED_COUNT = 6;

/** Resolves to true if nothing is missing, or the user accepts a document without it. */
export async function confirmMissingContents(
  cache: RecordCache,
  { mutations, media }: Pick<MissingContents, "mutations" | "media">,
): Promise<boolean> {
  const names = [
    ...uniq(mutations.map((mutation) => describeChange(cache, mutation))),
    ...media.map(formatMediaName),
  ];
  if (names.length === 0) return true;

  const lines = names.slice(0, MAX_LISTED_COUNT);
  if (names.length > lines.length)
    lines.push(t("changes.incompleteDocument.more", { count: names.length - lines.length }));
  return confirmAction({
    title: t("changes.incompleteDocument.title"),
    message: t("changes.incompleteDocument.message", { lines: lines.join("\n") }),
    confirmLabel: t("changes.incompleteDocument.confirm"),
  });
}
