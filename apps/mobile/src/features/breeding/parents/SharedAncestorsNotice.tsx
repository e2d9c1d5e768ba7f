import { listSharedAncestors } from "@faunaday/shared/domains/breeding/selectors/pedigree";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useCacheSelector } from "@/stores/records";

export function SharedAncestorsNotice({
  dam,
  sire,
}: {
  dam: AnimalRead;
  sire: AnimalRead;
}): ReactNode {
  const ancestors = useCacheSelector((cache) => listSharedAncestors(cache, dam, sire));
  if (ancestors.length === 0) return null;
  return (
    <Notice
      title={t("breeding.litter.sharedAncestors", { dam: dam.name, sire: sire.name })}
      message={t("breeding.pedigree.commonAncestors", {
        names: ancestors.map(({ name }) => name).join(", "),
      })}
    />
  );
}
