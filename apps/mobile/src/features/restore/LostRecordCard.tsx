import {
  getRemovalKind,
  needsRepeating,
  repeatRemoval,
} from "@faunaday/shared/domains/workflows/actions/lostRemovals";
import {
  describeLostRecord,
  type DescriptionContext,
} from "@faunaday/shared/domains/workflows/formatters/lostRecords";
import { t } from "@faunaday/shared/i18n/translate";
import type { CacheEntry } from "@faunaday/shared/offline/cache/RecordCache";
import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAccess } from "@/stores/access";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function RemovalStatus({ entry }: { entry: CacheEntry }): ReactNode {
  const workspace = useWorkspace();
  const isOwner = useAccess().owner;
  const isUndone = useCacheSelector((cache) => needsRepeating(cache, entry));
  const repetition = useMutation({
    mutationFn: () => reportOutcome(repeatRemoval(workspace, entry)),
  });
  const kind = getRemovalKind(entry);

  if (!kind) return null;
  if (!isUndone)
    return <Notice tone="success" icon={Check} title={t(`restore.${kind}.repeated`)} />;
  return (
    <>
      <Text color="dangerText">{t(`restore.${kind}.undone`)}</Text>
      {isOwner ? (
        <Button
          label={t(`restore.${kind}.repeat`)}
          size="small"
          variant="destructive"
          isLoading={repetition.isPending}
          onPress={() => repetition.mutate()}
        />
      ) : (
        <Text variant="secondary">{t("restore.ownerOnly")}</Text>
      )}
    </>
  );
}

interface LostRecordCardProps {
  entry: CacheEntry;
  context: DescriptionContext;
}

export function LostRecordCard({ entry, context }: LostRecordCardProps): ReactNode {
  const { title, fields } = useCacheSelector((cache) =>
    describeLostRecord({ ...context, cache }, entry),
  );
  return (
    <Card>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <RemovalStatus entry={entry} />
      {fields.length > 0 && (
        <View className="flex-row flex-wrap gap-y-cardGap">
          {fields.map(({ label, value }) => (
            <View key={label} className="w-full md:w-1/2 md:pr-3">
              <LabelledValue label={label} value={value} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
