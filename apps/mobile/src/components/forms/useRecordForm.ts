import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import type { FieldPath, FieldValues } from "react-hook-form";
import type { z } from "zod";

import type { RecordEditor } from "@/stores/useRecordEditor";

import { useRejectedFields } from "./useRejectedFields";
import { useRemoteChanges } from "./useRemoteChanges";
import { useSchemaForm, type SchemaForm } from "./useSchemaForm";

/**
 * The form of editor's record. getInput receives undefined for a new record. formNamesByApiName
 * lists the fields that the form names differently.
 */
export function useRecordForm<
  C extends CollectionName,
  Input extends FieldValues,
  Output extends FieldValues,
>(
  editor: RecordEditor<C>,
  schema: z.ZodType<Output, Input>,
  getInput: (record: RecordOf<C> | undefined) => NoInfer<Input>,
  formNamesByApiName?: Record<string, FieldPath<NoInfer<Input>>>,
): SchemaForm<Input, Output> {
  const form = useSchemaForm(schema, getInput(editor.initialRecord));
  useRejectedFields(form, editor.recordId, formNamesByApiName);
  useRemoteChanges(form, editor, getInput);
  return form;
}
