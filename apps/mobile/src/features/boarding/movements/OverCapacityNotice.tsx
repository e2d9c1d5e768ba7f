import type { BoxOccupancy } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";

export function OverCapacityNotice({
  occupancy: { box, occupiedCount },
}: {
  occupancy: BoxOccupancy;
}): ReactNode {
  return (
    <Notice
      tone="danger"
      title={t("boarding.home.overCapacity", { box: box.name })}
      message={t("boarding.home.overCapacityMessage", {
        count: occupiedCount,
        capacity: box.capacity,
      })}
    >
      <TextButton
        label={t("boarding.home.openBoxes")}
        className="self-end"
        onPress={() => router.navigate({ pathname: "/boxes", params: { view: "day" } })}
      />
    </Notice>
  );
}
