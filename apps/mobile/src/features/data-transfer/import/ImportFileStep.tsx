import { t } from "@faunaday/shared/i18n/translate";
import Eye from "lucide-react-native/icons/eye";
import FileUp from "lucide-react-native/icons/file-up";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Table2 from "lucide-react-native/icons/table-2";
import type { ReactNode } from "react";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";

import { TransferIntroduction } from "../TransferIntroduction";
import { ImportStepLayout } from "./ImportStepLayout";
import { RecentImportList } from "./RecentImportList";
import type { ImportUndo } from "./useImportUndo";
import type { ImportWizard } from "./useImportWizard";

export function ImportFileStep({
  wizard,
  undo,
}: {
  wizard: ImportWizard;
  undo: ImportUndo;
}): ReactNode {
  const label = t(wizard.isReading ? "dataTransfer.file.reading" : "dataTransfer.file.choose");
  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="file"
      action={{ label, icon: FileUp, onPress: wizard.chooseFile }}
    >
      <TransferIntroduction
        direction="import"
        title={t("dataTransfer.file.title")}
        message={t("dataTransfer.file.message")}
      />
      <RecentImportList undo={undo} />
      <ListCard>
        <ListItem
          leading={<IconBadge icon={Table2} />}
          title={t("dataTransfer.file.layoutTitle")}
          subtitle={t("dataTransfer.file.layoutMessage")}
        />
        <ListItem
          leading={<IconBadge icon={Eye} />}
          title={t("dataTransfer.file.reviewTitle")}
          subtitle={t("dataTransfer.file.reviewMessage")}
        />
        <ListItem
          leading={<IconBadge icon={ShieldCheck} />}
          title={t("dataTransfer.file.duplicatesTitle")}
          subtitle={t("dataTransfer.file.duplicatesMessage")}
        />
      </ListCard>
      <Text variant="secondary" className="text-center">
        {t("dataTransfer.file.limits")}
      </Text>
    </ImportStepLayout>
  );
}
