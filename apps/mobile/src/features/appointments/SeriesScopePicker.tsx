import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

interface SeriesScopePickerProps {
  laterCount: number;
  includesLater: boolean;
  onChange: (includesLater: boolean) => void;
}

/** Renders nothing for a single appointment, or the last of a series. */
export function SeriesScopePicker({
  laterCount,
  includesLater,
  onChange,
}: SeriesScopePickerProps): ReactNode {
  if (laterCount === 0) return null;
  const title = t("appointments.series.title");
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={[
          { value: false, label: t("appointments.series.thisOne") },
          { value: true, label: t("appointments.series.thisAndLater", { laterCount }) },
        ]}
        value={includesLater}
        onChange={onChange}
      />
    </Section>
  );
}
