import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/mutationBuilders";
import type { CollectionName } from "@faunaday/shared/types/records";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { goBack } from "../layout/navigation";
import { IconButton } from "../ui/IconButton";

interface DeleteRecordButtonProps {
  collection: CollectionName;
  recordId: string;
  /** The question, and its consequences. */
  title: string;
  message: string;
  /** Its input is dropped, so that leaving does not ask about unsaved changes. */
  form: { reset: () => void };
}

/** A form's header button that deletes its record after a confirmation, then closes the form. */
export function DeleteRecordButton({
  collection,
  recordId,
  title,
  message,
  form,
}: DeleteRecordButtonProps): ReactNode {
  const workspace = useWorkspace();
  const label = t("common.delete");

  async function deleteRecord(): Promise<void> {
    if (!(await confirmAction({ title, message, confirmLabel: label, isDestructive: true })))
      return;
    if (await reportOutcome(workspace.saveMutations(buildDeleteMutation(collection, recordId)))) {
      form.reset();
      goBack();
    }
  }

  return <IconButton icon={Trash} label={label} onPress={deleteRecord} />;
}
