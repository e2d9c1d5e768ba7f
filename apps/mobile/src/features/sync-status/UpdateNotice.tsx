import { t } from "@faunaday/shared/i18n/translate";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { reportOutcome } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";

export function UpdateNotice(): ReactNode {
  const { services } = useRuntime();
  return (
    <Notice icon={Download} title={t("sync.update.title")} message={t("sync.update.message")}>
      <Button
        label={t("sync.update.action")}
        size="small"
        onPress={() => reportOutcome(services.openAppUpdate())}
      />
    </Notice>
  );
}
