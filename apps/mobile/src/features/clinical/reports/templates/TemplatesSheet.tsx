import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { t } from "@faunaday/shared/i18n/translate";
import { buildDeleteMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReportTemplateRead } from "@faunaday/shared/types/api";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListItem } from "@/components/ui/ListItem";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { useTemplates } from "./useTemplates";

export function TemplatesSheet({ isOpen, onClose }: SheetProps): ReactNode {
  const workspace = useWorkspace();
  const templates = useTemplates();

  async function deleteTemplate({ id, name }: ReportTemplateRead): Promise<void> {
    onClose();
    const isConfirmed = await confirmAction({
      title: t("visitReports.templates.deleteTitle", { name }),
      message: t("visitReports.templates.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletion = buildDeleteMutation("reportTemplates", id);
    await reportOutcome(workspace.saveMutations(deletion), t("common.deleted"));
  }

  return (
    <BottomSheet title={t("visitReports.templates.title")} isOpen={isOpen} onClose={onClose}>
      <ListCard>
        {templates.map((template) => (
          <ListItem
            key={template.id}
            title={template.name}
            subtitle={formatHeadline(template.reason)}
            action={
              <IconButton
                icon={Trash}
                label={t("visitReports.templates.delete", { name: template.name })}
                onPress={() => deleteTemplate(template)}
              />
            }
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
