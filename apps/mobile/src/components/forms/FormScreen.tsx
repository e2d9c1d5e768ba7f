import { t } from "@faunaday/shared/i18n/translate";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useRef, type PropsWithChildren, type ReactNode, type RefObject } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { confirmDiscard } from "./confirmDiscard";
import { FormFooter, type FormFooterProps } from "./FormFooter";
import { FormScrollView } from "./FormScrollView";
import { SubmitFormContext } from "./SubmitFormContext";
import { useFormDraft } from "./useFormDraft";
import { useFormSubmit } from "./useFormSubmit";
import type { SchemaForm } from "./useSchemaForm";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { useLeaveConfirmation } from "../layout/useLeaveConfirmation";
import { Notice } from "../ui/Notice";
import { TextButton } from "../ui/TextButton";

interface FormScreenProps<Input extends FieldValues, Output>
  extends PropsWithChildren, Omit<FormFooterProps, "submission"> {
  title: string;
  subtitle?: string;
  form: SchemaForm<Input, Output>;
  /** Saves and then navigates away. It resolves false if the user cancelled and the form stays. */
  onSubmit: (values: Output) => Promise<false | void>;
  /** Where unsaved input is stored on the device. Omit it for a form that holds a password. */
  draftKey?: string;
  headerAction?: ReactNode;
}

/** Returns whether this call saved. isSavedRef is reset if saveValues throws or returns false. */
async function saveOnce(
  isSavedRef: RefObject<boolean>,
  saveValues: () => Promise<false | void>,
): Promise<boolean> {
  if (isSavedRef.current) return false;
  isSavedRef.current = true;
  let isSaved = false;
  try {
    isSaved = (await saveValues()) !== false;
  } finally {
    isSavedRef.current = isSaved;
  }
  return isSaved;
}

/** A full-screen form with keyboard handling, drafts, errors and a discard confirmation. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  subtitle,
  form,
  onSubmit,
  draftKey,
  headerAction,
  children,
  ...footerProps
}: FormScreenProps<Input, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored, clearDraft } = useFormDraft(form, draftKey);
  // True from the start of a save, so that neither its navigation nor a second tap is treated as new.
  const isSavedRef = useRef(false);

  const submission = useFormSubmit(form, async (values) => {
    if (await saveOnce(isSavedRef, () => onSubmit(values))) clearDraft();
  });

  useLeaveConfirmation(isDirty, async () => {
    if (isSavedRef.current) return true;
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) clearDraft();
    return isConfirmed;
  });

  function discardDraft(): void {
    clearDraft();
    form.reset();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={subtitle} isForm>
          {headerAction}
        </ScreenHeader>
      }
      footer={<FormFooter {...footerProps} submission={submission} />}
      isScrollable={false}
    >
      <FormScrollView>
        {isRestored && (
          <Notice
            tone="accent"
            icon={Undo2}
            title={t("common.draftRestored")}
            trailing={<TextButton label={t("common.startAgain")} onPress={discardDraft} />}
          />
        )}
        <SubmitFormContext value={footerProps.disabledReason ? undefined : submission.submitForm}>
          {children}
        </SubmitFormContext>
      </FormScrollView>
    </Screen>
  );
}
