import type { PropsWithChildren, ReactNode } from "react";

import { SubmitFormContext } from "@/components/forms/SubmitFormContext";
import type { FormSubmission } from "@/components/forms/useFormSubmit";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

interface AuthFormProps extends PropsWithChildren {
  submission: FormSubmission;
  submitLabel: string;
}

/** The fields of an AuthScreen, any form-level error, and the submit button. */
export function AuthForm({ submission, submitLabel, children }: AuthFormProps): ReactNode {
  const { submitForm, isSubmitting, errorMessage } = submission;
  useAnnouncement(errorMessage);
  return (
    <SubmitFormContext value={submitForm}>
      {children}
      {errorMessage !== undefined && <Notice tone="danger" title={errorMessage} />}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
    </SubmitFormContext>
  );
}
