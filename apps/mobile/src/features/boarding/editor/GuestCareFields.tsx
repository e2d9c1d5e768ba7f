import { summariseCareLines } from "@faunaday/shared/domains/boarding/formatters/careLines";
import { careLinesField } from "@faunaday/shared/domains/boarding/schemas/careLines";
import type { StaySchedule } from "@faunaday/shared/domains/boarding/schemas/stay";
import { listOfferedCareLines } from "@faunaday/shared/domains/boarding/selectors/careLines";
import { t } from "@faunaday/shared/i18n/translate";
import type { CareLine } from "@faunaday/shared/types/api";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Utensils from "lucide-react-native/icons/utensils";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { useCacheSelector } from "@/stores/records";

import type { StayForm } from "./useStayForm";
import { CareLineFields } from "../care/CareLineFields";
import { useGuestName } from "../stayHooks";

interface GuestCareFieldsProps {
  animalId: string;
  schedule: StaySchedule;
  /** With several animals, each title names its animal. */
  hasMultipleGuests: boolean;
  form: StayForm;
}

function areLinesValid(lines: CareLine[]): boolean {
  return careLinesField.safeParse(lines).success;
}

/** A new stay's food and medicine: a summary that expands into the fields. */
export function GuestCareFields({
  animalId,
  schedule,
  hasMultipleGuests,
  form,
}: GuestCareFieldsProps): ReactNode {
  const { control } = form;
  const name = useGuestName(animalId);
  const { isSubmitted } = useFormState({ control });
  const linesByAnimalId = useWatch({ control, name: "careLines" });
  const offeredLines = useCacheSelector((cache) => listOfferedCareLines(cache, animalId, schedule));
  const lines = linesByAnimalId[animalId] ?? offeredLines;
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen || !areLinesValid(lines);

  function changeLines(changedLines: CareLine[]): void {
    setIsOpen(isExpanded);
    form.setValue(
      "careLines",
      { ...linesByAnimalId, [animalId]: changedLines },
      { shouldDirty: true, shouldValidate: isSubmitted },
    );
  }

  function getSubtitle(): string {
    const summary = summariseCareLines(lines.filter(({ confirmedAt }) => confirmedAt));
    if (!summary) return t("round.care.emptyHint");
    return lines === offeredLines ? t("round.care.asLastTime", { summary }) : summary;
  }

  return (
    <>
      <ListCard>
        <ListItem
          title={t(hasMultipleGuests ? "round.care.titleFor" : "round.care.title", { name })}
          subtitle={getSubtitle()}
          leading={<IconBadge icon={Utensils} />}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
          }
          onPress={() => setIsOpen(!isExpanded)}
        />
      </ListCard>
      <CareLineFields
        guestName={name}
        lines={lines}
        isCollapsed={!isExpanded}
        showsErrors={isSubmitted}
        onChange={changeLines}
      />
    </>
  );
}
