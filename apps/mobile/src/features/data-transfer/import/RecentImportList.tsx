import { fetchRecentImports } from "@faunaday/shared/api/imports";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useActiveLocation, useIsOffline, useWorkspace } from "@/stores/workspace";

import { formatRecordCounts } from "./importCounts";
import type { ImportUndo } from "./useImportUndo";

export function RecentImportList({ undo }: { undo: ImportUndo }): ReactNode {
  const { http } = useWorkspace();
  const { orgId, timezone } = useActiveLocation();
  const isOffline = useIsOffline();
  const query = useQuery({
    queryKey: ["recentImports", orgId],
    queryFn: () => fetchRecentImports(http),
    enabled: !isOffline,
    // Importing and undoing unmount the list and change it.
    gcTime: 0,
  });

  if (query.isError && !isOffline) {
    return (
      <Notice
        tone="neutral"
        title={t("dataTransfer.undo.recentFailed")}
        trailing={
          <TextButton label={t("dataTransfer.undo.retry")} onPress={() => void query.refetch()} />
        }
      />
    );
  }
  if (!query.data?.length) return null;

  return (
    <Section title={t("dataTransfer.undo.recent")}>
      <ListCard>
        {query.data.map((recentImport) => (
          <ListItem
            key={recentImport.id}
            title={recentImport.fileName}
            subtitle={formatRecordCounts(recentImport)}
            action={
              <Button
                label={t("dataTransfer.undo.shortAction")}
                accessibilityLabel={t("dataTransfer.undo.actionFor", {
                  fileName: recentImport.fileName,
                })}
                variant="secondary"
                size="small"
                isLoading={undo.pendingImportId === recentImport.id}
                isDisabled={isOffline}
                onPress={() => undo.requestUndo(recentImport)}
              />
            }
          >
            <Text variant="secondary">{formatDateTime(recentImport.createdAt, timezone)}</Text>
          </ListItem>
        ))}
      </ListCard>
    </Section>
  );
}
