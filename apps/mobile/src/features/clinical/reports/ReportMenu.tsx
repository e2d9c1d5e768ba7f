import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Files from "lucide-react-native/icons/files";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { MenuButton } from "@/components/ui/MenuSheet";

import { TemplatesSheet } from "./templates/TemplatesSheet";
import { useTemplates } from "./templates/useTemplates";

interface ReportMenuProps {
  reportId: string;
  /** Omitted for a signed report. */
  onDelete?: () => void;
}

export function ReportMenu({ reportId, onDelete }: ReportMenuProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasTemplates = useTemplates().length > 0;
  return (
    <>
      <MenuButton
        title={t("visitReports.title")}
        actions={[
          {
            icon: BookmarkPlus,
            label: t("visitReports.templates.save"),
            onPress: () => router.push(`/visit-reports/${reportId}/template`),
          },
          hasTemplates && {
            icon: Files,
            label: t("visitReports.templates.title"),
            onPress: () => setIsSheetOpen(true),
          },
          onDelete && {
            icon: Trash,
            label: t("visitReports.deletion.action"),
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
      <TemplatesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
