import type { GuestPlan } from "@faunaday/shared/domains/boarding/selectors/stayPlan";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { Section } from "@/components/ui/Section";
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { useRecord } from "@/stores/records";

import { useGuestName } from "../stayHooks";
import { BoxPicker } from "./BoxPicker";
import { GuestNotices } from "./GuestNotices";
import type { StayForm } from "./useStayForm";

interface GuestFieldProps {
  plan: GuestPlan;
  /** With several animals, each label names its animal. */
  hasMultipleGuests: boolean;
}

export function GuestBoxSection({
  plan,
  hasMultipleGuests,
  timezone,
  onChange,
}: GuestFieldProps & { timezone: string; onChange: (boxId: string) => void }): ReactNode {
  const animal = useRecord("animals", plan.animalId);
  const name = useGuestName(plan.animalId);
  return (
    <Section
      title={t(hasMultipleGuests ? "boarding.editor.boxFor" : "boarding.editor.box", { name })}
    >
      {hasMultipleGuests && animal && <AnimalAlert animal={animal} />}
      <BoxPicker availability={plan.availability} onChange={onChange} />
      <GuestNotices plan={plan} timezone={timezone} />
    </Section>
  );
}

export function CareNotesField({
  plan: { animalId },
  hasMultipleGuests,
  form,
}: GuestFieldProps & { form: StayForm }): ReactNode {
  const name = useGuestName(animalId);
  return (
    <TextField
      control={form.control}
      name={`careNotes.${animalId}`}
      kind="paragraph"
      label={t(hasMultipleGuests ? "boarding.editor.careNotesFor" : "boarding.careNotes", { name })}
      placeholder={t("boarding.editor.careNotesPlaceholder")}
    />
  );
}
