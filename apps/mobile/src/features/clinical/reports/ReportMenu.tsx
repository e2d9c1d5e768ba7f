import { t } from "@faunaday/shared/i18n/translate";
import type { VisitReportRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Files from "lucide-react-native/icons/files";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { MenuButton } from "@/components/ui/MenuSheet";

import { TemplatesSheet } from "./templates/TemplatesSheet";
import { useTemplates } from "./templates/useTemplates";

interface ReportMenuProps {
  report: VisitReportRead;
  /** Omitted for a signed report. */
  onDelete?: () => void;
}

export function ReportMenu({ report, onDelete }: ReportMenuProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasTemplates = useTemplates().length > 0;
  const canReassign = onDelete !== undefined && report.followUpOfId === null;
  return (
    <>
      <MenuButton
        title={t("visitReports.title")}
        actions={[
          {
            icon: BookmarkPlus,
            label: t("visitReports.templates.save"),
            onPress: () => router.push(`/visit-reports/${report.id}/template`),
          },
          hasTemplates && {
            icon: Files,
            label: t("visitReports.templates.title"),
            onPress: () => setIsSheetOpen(true),
          },
          canReassign && {
            icon: ArrowLeftRight,
            label: t("visitReports.reassignment.action"),
            description: t("visitReports.reassignment.hint"),
            onPress: () => router.push(`/visit-reports/${report.id}/animal`),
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
