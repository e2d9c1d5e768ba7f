import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { RestoreNotice } from "@/features/restore/RestoreNotice";
import { useLostRecords } from "@/features/restore/useLostRecords";
import { UpdateNotice } from "@/features/sync-status/UpdateNotice";
import { useIsUpdateRequired } from "@/stores/workspace";

export function useHomeNotices(): ReactElement[] {
  const isUpdateRequired = useIsUpdateRequired();
  const lostRecords = useLostRecords();
  return compact([
    isUpdateRequired && <UpdateNotice key="update" />,
    lostRecords.length > 0 && (
      <RestoreNotice key="restore" lostRecords={lostRecords}>
        <Button
          label={t("sync.review")}
          size="small"
          onPress={() => router.push("/lost-records")}
        />
      </RestoreNotice>
    ),
  ]);
}
