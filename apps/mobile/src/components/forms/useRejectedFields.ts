import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { getTargetPatch } from "@faunaday/shared/offline/queue/mutation";
import { useEffect, useEffectEvent } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { useWorkspace } from "@/stores/workspace";

import { SERVER_ERROR_TYPE, type SchemaForm } from "./useSchemaForm";

/**
 * When form opens, marks each field that the server rejected in a queued change of recordId.
 * formNamesByApiName lists the fields that the form names differently.
 */
export function useRejectedFields<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
  recordId: string,
  formNamesByApiName: Record<string, FieldPath<NoInfer<Input>>> = {},
): void {
  const { queue } = useWorkspace();

  const markField = useEffectEvent(async (apiPath: string, code: string) => {
    // The error of a list item, such as hoursRules.2, marks the list.
    const [apiName = apiPath] = apiPath.split(".");
    const name = formNamesByApiName[apiName] ?? (apiName as FieldPath<Input>);
    if (form.getValues(name) === undefined) return;
    // The schema's own message is more specific than that of the error code.
    const passesSchema = await form.trigger(name);
    if (passesSchema)
      form.setError(name, { type: SERVER_ERROR_TYPE, message: formatErrorCode(code) });
  });

  useEffect(() => {
    const mutations = queue.rejectedMutations.filter(
      (mutation) => getTargetPatch(mutation).id === recordId,
    );
    for (const { rejection } of mutations) {
      if (!rejection?.fieldErrors) continue;
      for (const apiPath of Object.keys(rejection.fieldErrors))
        void markField(apiPath, rejection.code);
    }
  }, [queue, recordId]);
}
