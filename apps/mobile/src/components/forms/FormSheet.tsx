import type { PropsWithChildren, ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { confirmDiscard } from "./confirmDiscard";
import { FieldError } from "./Field";
import { SubmitFormContext } from "./SubmitFormContext";
import { useFormSubmit } from "./useFormSubmit";
import type { SchemaForm } from "./useSchemaForm";
import { BottomSheet, type SheetProps } from "../ui/BottomSheet";
import { Button } from "../ui/Button";

/** Returns a handler that closes a sheet, asking first if form has typed input. */
export function useConfirmedClose<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  onClose: () => void,
): () => void {
  const { isDirty } = useFormState({ control: form.control });
  async function closeIfConfirmed(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return () => void closeIfConfirmed();
}

interface FormSheetProps<Input extends FieldValues, Output> extends PropsWithChildren<SheetProps> {
  title: string;
  form: SchemaForm<Input, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (values: Output) => Promise<void> | void;
}

/** A short form in a sheet. It closes after onSubmit has succeeded. */
export function FormSheet<Input extends FieldValues, Output>({
  isOpen,
  onClose,
  title,
  form,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
}: FormSheetProps<Input, Output>): ReactNode {
  const { submitForm, errorMessage } = useFormSubmit(form, async (values) => {
    // The button stays mounted during the exit animation.
    if (!isOpen) return;
    await onSubmit(values);
    onClose();
  });
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={submitLabel}
        variant={isDestructive ? "destructive" : "primary"}
        onPress={submitForm}
      />
    </>
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={footer}
      onClose={useConfirmedClose(form, onClose)}
    >
      <SubmitFormContext value={submitForm}>{children}</SubmitFormContext>
    </BottomSheet>
  );
}
