import { getRemoteChanges } from "@faunaday/shared/offline/drafts/remoteChanges";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import { useEffect, useEffectEvent } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";

import { useRecord } from "@/stores/records";
import type { RecordEditor } from "@/stores/useRecordEditor";

import type { SchemaForm } from "./useSchemaForm";

/** With these options, reset replaces only the default values. */
const KEEP_FORM_STATE = {
  keepValues: true,
  keepDirty: true,
  keepErrors: true,
  keepTouched: true,
  keepIsSubmitted: true,
  keepSubmitCount: true,
};

/** Shows another device's changes in each field of getInput that the user has not edited. */
export function useRemoteChanges<C extends CollectionName, Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  editor: RecordEditor<C>,
  getInput: (record: RecordOf<C>) => Partial<NoInfer<Input>>,
): void {
  const currentRecord = useRecord(editor.collection, editor.savedRecord?.id);

  const applyChanges = useEffectEvent((record: RecordOf<C>) => {
    if (!editor.savedRecord || editor.isSaved) return;
    const { recordFields, formValues } = getRemoteChanges(record, {
      baseRecord: editor.savedRecord,
      values: form.getValues(),
      getInput,
    });
    if (Object.keys(recordFields).length === 0) return;

    editor.rebaseRecord(recordFields);
    form.reset({ ...form.formState.defaultValues, ...formValues } as Input, KEEP_FORM_STATE);
    for (const [name, value] of Object.entries(formValues))
      form.setValue(name as FieldPath<Input>, value as FieldPathValue<Input, FieldPath<Input>>);
  });

  useEffect(() => {
    if (currentRecord) applyChanges(currentRecord);
  }, [currentRecord]);
}
