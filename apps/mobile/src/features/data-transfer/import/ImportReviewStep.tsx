import { t } from "@faunaday/shared/i18n/translate";
import type { ImportPreview, MatchStatus } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { RecordList } from "@/components/layout/RecordList";
import { ChipGroup } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { SearchInput } from "@/components/ui/SearchInput";
import { SectionHeader } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

import { countNewRecords, formatRowCount, getCountValues } from "./importCounts";
import { ImportCountTiles } from "./ImportCountTiles";
import { formatImportError } from "./importErrors";
import { ImportProblemList } from "./ImportProblemList";
import { ImportSampleCard } from "./ImportSampleCard";
import { SkippedSheetsNotice } from "./ImportSheetList";
import { ImportStepLayout, StepHeading } from "./ImportStepLayout";
import {
  buildReviewEntries,
  hasStatus,
  searchReviewEntries,
  type ReviewEntry,
} from "./reviewEntries";
import type { ImportWizard } from "./useImportWizard";

const STATUSES: MatchStatus[] = ["new", "matched", "possible_duplicate"];

export function ImportReviewStep({
  wizard,
  preview,
}: {
  wizard: ImportWizard;
  preview: ImportPreview;
}): ReactNode {
  const failureNotice = wizard.importError && (
    <Notice
      tone="danger"
      title={t("dataTransfer.review.interrupted")}
      message={`${formatImportError(wizard.importError)} ${t("dataTransfer.review.retryHint")}`}
    />
  );
  const action =
    countNewRecords(preview) > 0
      ? { label: t("dataTransfer.review.submit"), onPress: wizard.startImport }
      : { label: t("dataTransfer.review.chooseAnother"), onPress: wizard.chooseFile };

  return (
    <ImportStepLayout
      wizard={wizard}
      stepName="review"
      notice={failureNotice}
      action={action}
      isScrollable={false}
    >
      <ReviewList preview={preview} entries={buildReviewEntries(preview.samples)} />
    </ImportStepLayout>
  );
}

function ReviewList({
  preview,
  entries,
}: {
  preview: ImportPreview;
  entries: ReviewEntry[];
}): ReactNode {
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<MatchStatus | "all">("all");
  const isSearching = query.trim() !== "";
  const statuses = STATUSES.filter((status) => entries.some((entry) => hasStatus(entry, status)));
  const visibleEntries = isSearching
    ? searchReviewEntries(entries, query)
    : entries.filter((entry) => filter === "all" || hasStatus(entry, filter));

  const header = (
    <>
      <ReviewSummary preview={preview} />
      <SectionHeader title={t("dataTransfer.review.everyone")} />
      {statuses.length > 1 && (
        <ChipGroup
          label={t("dataTransfer.review.filter")}
          options={["all" as const, ...statuses].map((value) => ({
            value,
            label: t(`dataTransfer.review.statuses.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <>
      <View className="px-screenHorizontal pb-1 pt-3">
        <SearchInput
          placeholder={t("dataTransfer.review.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <RecordList
        records={visibleEntries}
        renderRecord={(entry) => <ImportSampleCard sample={entry} />}
        header={!isSearching && header}
        scrollResetKey={query}
        emptyState={
          <Text color="textMuted" className="py-6 text-center">
            {t("dataTransfer.review.noMatches")}
          </Text>
        }
      />
    </>
  );
}

function ReviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { samples, sheets, rowCount } = preview;
  const duplicateCount = samples
    .flatMap(({ client, animals }) => [client, ...animals])
    .filter((record) => record?.status === "possible_duplicate").length;
  const hasEstimate = samples.some(({ animals }) =>
    animals.some(({ vaccinations }) => vaccinations.some(({ isEstimated }) => isEstimated)),
  );

  return (
    <>
      {countNewRecords(preview) > 0 ? (
        <StepHeading
          title={t("dataTransfer.review.title")}
          message={t("dataTransfer.review.message", { rows: formatRowCount(rowCount) })}
        />
      ) : (
        <StepHeading
          title={t("dataTransfer.review.nothingNewTitle")}
          message={t("dataTransfer.review.nothingNewMessage")}
        />
      )}
      <ImportCountTiles summary={preview} />
      {duplicateCount > 0 && (
        <Notice
          title={t("dataTransfer.review.duplicates", getCountValues(duplicateCount))}
          message={t("dataTransfer.review.duplicatesMessage")}
        />
      )}
      {hasEstimate && (
        <Notice
          tone="neutral"
          title={t("dataTransfer.review.estimates")}
          message={t("dataTransfer.review.estimatesMessage")}
        />
      )}
      <SkippedSheetsNotice sheets={sheets} />
      <ImportProblemList summary={preview} />
    </>
  );
}
