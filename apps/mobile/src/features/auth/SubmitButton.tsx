import type { ReactNode } from "react";

import type { FormSubmission } from "@/components/forms/useFormSubmit";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";

/** The button of an AuthScreen form, under any failure that belongs to no field. */
export function SubmitButton({
  label,
  submission,
}: {
  label: string;
  submission: FormSubmission;
}): ReactNode {
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
      <Button label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
