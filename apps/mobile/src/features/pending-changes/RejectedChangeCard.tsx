import { findRejectedCheckIn } from "@faunaday/shared/domains/boarding/selectors/rejectedCheckIn";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RejectionGroup } from "@faunaday/shared/offline/queue/rejectionGroups";
import { sortBy, uniq } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { recordRejectedCheckIn } from "@/features/boarding/movements/replacementStays";
import { describeChange } from "@/features/sync-status/describeChange";
import { useAccess } from "@/stores/access";
import { confirmAction, reportOutcome } from "@/stores/feedback";
import { useCacheSelector, useWorkspaceSelector } from "@/stores/records";
import { useActiveLocation, useWorkspace } from "@/stores/workspace";

import { describeCause, describeConflicts } from "./describeRejection";
import { InputValueList } from "./InputValueList";
import { listInputValues } from "./inputValues";
import { openFromSheet } from "./navigation";
import { getRecoverySteps } from "./recoverySteps";
import { RejectedSeriesList } from "./RejectedSeriesList";

/** They differ between the bookings of a series, which lists its dates instead. */
const OCCURRENCE_FIELDS = ["start", "plannedIn", "plannedOut"];

function RecoveryButtons({
  group: { mutations, isSeries },
  hasInput,
}: {
  group: RejectionGroup;
  hasInput: boolean;
}): ReactNode {
  const workspace = useWorkspace();
  const { cache, queue, coordinator } = workspace;
  const access = useAccess();
  const { canRetry, editorRoute, detailRoute } = useCacheSelector(() =>
    getRecoverySteps(cache, mutations[0], access),
  );
  const rejectedCheckIn = useWorkspaceSelector(() =>
    findRejectedCheckIn(cache, mutations[0], queue.mutations),
  );

  async function discardChanges(): Promise<void> {
    const dependentChanges = uniq(
      mutations
        .flatMap((mutation) => queue.previewDiscard(mutation).dependentMutations)
        .map((dependent) => describeChange(cache, dependent)),
    );
    const isConfirmed = await confirmAction({
      title: isSeries
        ? t("changes.discardSeries", { count: mutations.length })
        : t("sync.discard.title"),
      message:
        !hasInput && dependentChanges.length === 0
          ? undefined
          : t("sync.discard.message", {
              count: dependentChanges.length,
              changes: dependentChanges.join("\n"),
            }),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const mutation of mutations) await queue.discardRejected(mutation);
    void coordinator.requestSync();
  }

  async function retryChanges(): Promise<void> {
    for (const mutation of mutations) await queue.retryRejected(mutation);
    void coordinator.requestSync();
  }

  const buttons: ButtonProps[] = [
    { label: t("common.discard.confirm"), onPress: () => reportOutcome(discardChanges()) },
  ];
  if (canRetry && !rejectedCheckIn)
    buttons.push({ label: t("common.retry"), onPress: () => reportOutcome(retryChanges()) });
  if (detailRoute)
    buttons.push({ label: t("changes.open"), onPress: () => openFromSheet(detailRoute) });
  if (editorRoute && !isSeries)
    buttons.push({ label: t("common.edit"), onPress: () => openFromSheet(editorRoute) });
  if (rejectedCheckIn)
    buttons.push({
      label: t("stayMovements.replacement.action"),
      onPress: () => reportOutcome(recordRejectedCheckIn(workspace, rejectedCheckIn)),
    });

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          size="small"
          variant={index > 0 && index === buttons.length - 1 ? "primary" : "secondary"}
          className="grow"
          {...button}
        />
      ))}
    </View>
  );
}

export function RejectedChangeCard({ group }: { group: RejectionGroup }): ReactNode {
  const { mutations, blockedMutations, isSeries } = group;
  const [firstMutation] = mutations;
  const { timezone } = useActiveLocation();
  const recordMutations = sortBy(
    [...(isSeries ? [firstMutation] : mutations), ...blockedMutations],
    ["sequence"],
  );
  const { title, causes, conflicts, inputValues } = useCacheSelector((cache) => ({
    title: describeChange(cache, firstMutation),
    causes: uniq(mutations.map((mutation) => describeCause(cache, mutation))),
    conflicts: isSeries ? [] : describeConflicts(cache, firstMutation, timezone),
    inputValues: listInputValues(cache, recordMutations, timezone),
  }));

  return (
    <Card>
      <Text variant="title">
        {joinDetails(title, isSeries && t("changes.dateCount", { count: mutations.length }))}
      </Text>
      <Notice tone="danger" title={causes.join("\n")} message={conflicts.join("\n")} />
      {isSeries && <RejectedSeriesList mutations={mutations} />}
      <InputValueList
        values={inputValues.filter(({ name }) => !isSeries || !OCCURRENCE_FIELDS.includes(name))}
      />
      <RecoveryButtons group={group} hasInput={inputValues.length > 0} />
    </Card>
  );
}
