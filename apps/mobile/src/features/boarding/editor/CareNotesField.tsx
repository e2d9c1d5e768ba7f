import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";

import type { StayForm } from "./useStayForm";
import { useGuestName } from "../stayHooks";

interface CareNotesFieldProps {
  animalId: string;
  /** With several animals, each label names its animal. */
  hasMultipleGuests: boolean;
  form: StayForm;
}

export function CareNotesField({
  animalId,
  hasMultipleGuests,
  form,
}: CareNotesFieldProps): ReactNode {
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
