import { buildTagChange } from "@faunaday/shared/domains/records/actions/photoTags";
import { t } from "@faunaday/shared/i18n/translate";
import type { MediaRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import type { ChoiceOption } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { reportOutcome } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

const TAG_OPTIONS: readonly ChoiceOption<MediaRead["tag"]>[] = [
  { value: "before", label: t("media.pair.before.label") },
  { value: "after", label: t("media.pair.after.label") },
  { value: "none", label: t("media.pair.noTag") },
];

export function PhotoTagControl({ photo }: { photo: MediaRead }): ReactNode {
  const { workspace, location } = useActiveOrganisation();

  function changeTag(tag: MediaRead["tag"]): void {
    const mutations = buildTagChange(workspace.cache, photo, tag, location.timezone);
    void reportOutcome(workspace.saveMutations(...mutations));
  }

  return (
    <SegmentedControl
      label={t("media.pair.tag")}
      options={TAG_OPTIONS}
      value={photo.tag}
      onChange={changeTag}
    />
  );
}
