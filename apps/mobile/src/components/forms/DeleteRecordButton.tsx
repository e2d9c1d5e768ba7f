import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { CollectionName } from "@faunaday/shared/types/records";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { goBack } from "../layout/navigation";
import { IconButton } from "../ui/IconButton";

interface DeletionProps {
  /** The options of the confirmation dialog. */
  title: string;
  message: string;
  /** Reset on deletion, so that closing shows no discard confirmation. */
  form: { reset: () => void };
}

/** A form's header button that runs onDelete after a confirmation, then closes the form. */
export function DeleteButton({
  title,
  message,
  form,
  onDelete,
}: DeletionProps & { onDelete: () => Promise<void> }): ReactNode {
  const label = t("common.delete");

  async function confirmDeletion(): Promise<void> {
    if (!(await confirmAction({ title, message, confirmLabel: label, isDestructive: true })))
      return;
    if (await reportOutcome(onDelete(), t("common.deleted"))) {
      form.reset();
      goBack();
    }
  }

  return <IconButton icon={Trash} label={label} onPress={confirmDeletion} />;
}

/** A DeleteButton for a record whose deletion changes no other record. */
export function DeleteRecordButton({
  collection,
  recordId,
  ...deletionProps
}: DeletionProps & { collection: CollectionName; recordId: string }): ReactNode {
  const workspace = useWorkspace();
  return (
    <DeleteButton
      {...deletionProps}
      onDelete={() => workspace.saveMutations(buildDeleteMutation(collection, recordId))}
    />
  );
}
