import { mergeRecord, type MergeField } from "@faunaday/shared/api/records";
import {
  compareRecords,
  findMergeErrorCode,
  needsChoice,
  type FieldComparison,
  type MergeableRecord,
} from "@faunaday/shared/domains/workflows/selectors/merging";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import { compact, union, uniq, without } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { goBack } from "@/components/layout/navigation";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { ClientListItem } from "@/features/clients/ClientListItem";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useIsOffline, useWorkspace } from "@/stores/workspace";

import { FieldChoice } from "./FieldChoice";

function RecordRow({ record, badge }: { record: MergeableRecord; badge: ReactNode }): ReactNode {
  return "species" in record ? (
    <AnimalListItem animal={record} trailing={badge} />
  ) : (
    <ClientListItem client={record} trailing={badge} />
  );
}

/** The values that only one record has, and the alerts and notes of both records. */
function listCombinedValues(
  records: readonly MergeableRecord[],
  comparisons: readonly FieldComparison[],
): { label: string; value: string }[] {
  const alerts = records.map((record) => ("alertText" in record ? record.alertText : null));
  const notes = records.map((record) => record.notes);
  return [
    ...comparisons
      .filter(({ sourceText, targetText }) => sourceText === "" || targetText === "")
      .map(({ label, sourceText, targetText }) => ({ label, value: targetText || sourceText })),
    { label: t("animals.fields.alertText"), value: uniq(compact(alerts)).join(" · ") },
    { label: t("common.notes"), value: uniq(compact(notes)).join("\n\n") },
  ].filter(({ value }) => value !== "");
}

interface MergeReviewScreenProps {
  /** The duplicate, which is merged into target. */
  source: MergeableRecord;
  target: MergeableRecord;
}

export function MergeReviewScreen({ source, target }: MergeReviewScreenProps): ReactNode {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const [preferredFields, setPreferredFields] = useState<MergeField[]>([]);
  const collection = "species" in source ? "animals" : "clients";
  const errorCode = useCacheSelector(
    (cache) => findMergeErrorCode(cache, source) ?? findMergeErrorCode(cache, target),
  );
  const comparisons = compareRecords(source, target);
  const choices = comparisons.filter(needsChoice);
  const combinedValues = listCombinedValues([target, source], comparisons);

  async function mergeRecords(): Promise<void> {
    const seenVersion = workspace.feed.state.getState().position?.syncVersion;
    const body = { intoId: target.id, preferredFields };
    // Either record, or an edit that the screen shows, may still be queued.
    await workspace.syncRecords();
    const request = mergeRecord(workspace.http, {
      collection,
      recordId: source.id,
      body,
      seenVersion,
    });
    if (!(await reportOutcome(request))) return;
    await workspace.syncRecords();
    showSnackbar(t(`merging.${collection}.done`));
    goBack();
  }
  const merge = useMutation({ mutationFn: mergeRecords });

  const footer = (
    <ActionBar>
      <Button
        label={t("merging.submit")}
        className="flex-1"
        isLoading={merge.isPending}
        isDisabled={isOffline || errorCode !== undefined}
        onPress={merge.mutate}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`merging.${collection}.title`)} isForm />}
      footer={footer}
    >
      {errorCode === undefined ? (
        <Notice
          title={t("merging.irreversible")}
          message={t(`merging.${collection}.explanation`)}
        />
      ) : (
        <Notice tone="danger" title={formatErrorCode(errorCode)} />
      )}
      {isOffline && <Notice title={t("common.needsConnection")} />}
      <Section
        title={t("merging.records")}
        action={{
          label: t("common.change"),
          onPress: () => router.setParams({ intoId: undefined }),
        }}
      >
        <ListCard>
          <RecordRow record={target} badge={<Badge tone="success" label={t("merging.kept")} />} />
          <RecordRow record={source} badge={<Badge label={t("merging.duplicate")} />} />
        </ListCard>
      </Section>
      {choices.length > 0 && (
        <Section title={t("merging.choices")}>
          <Card>
            {choices.map((comparison) => (
              <FieldChoice
                key={comparison.field}
                comparison={comparison}
                prefersSource={preferredFields.includes(comparison.field)}
                onChange={(prefersSource) =>
                  setPreferredFields(
                    prefersSource
                      ? union(preferredFields, [comparison.field])
                      : without(preferredFields, comparison.field),
                  )
                }
              />
            ))}
          </Card>
        </Section>
      )}
      {combinedValues.length > 0 && (
        <Section title={t("merging.combined")}>
          <Card>
            {combinedValues.map(({ label, value }) => (
              <LabelledValue key={label} label={label} value={value} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
