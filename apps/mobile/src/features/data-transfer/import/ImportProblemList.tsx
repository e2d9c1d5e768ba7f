import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

import { getCountValues, type ImportSummary } from "./importCounts";

const INITIAL_PROBLEM_COUNT = 5;
const PROBLEM_PAGE_SIZE = 50;

export function ImportProblemList({ summary }: { summary: ImportSummary }): ReactNode {
  const { problems, problemCount } = summary;
  const [visibleCount, setVisibleCount] = useState(INITIAL_PROBLEM_COUNT);
  if (problemCount === 0) return null;

  const hasMore = visibleCount < problems.length;
  const unlistedCount = problemCount - problems.length;
  return (
    <Section title={t("dataTransfer.problems.title", getCountValues(problemCount))}>
      <ListCard>
        {problems
          .slice(0, visibleCount)
          .map(({ sheetName, rowNumber, header, value, cause }, index) => (
            <ListItem
              key={index}
              leading={<IconBadge icon={TriangleAlert} tone="warning" />}
              title={joinDetails(sheetName, t("dataTransfer.problems.row", { rowNumber }), header)}
            >
              {value ? <Text numberOfLines={2}>{value}</Text> : null}
              <Text variant="secondary">{t(`dataTransfer.problems.causes.${cause}`)}</Text>
            </ListItem>
          ))}
      </ListCard>
      {hasMore && (
        <Button
          label={t("dataTransfer.problems.showMore")}
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PROBLEM_PAGE_SIZE)}
        />
      )}
      {!hasMore && unlistedCount > 0 && (
        <Text variant="secondary" className="text-center">
          {t("dataTransfer.problems.unlisted", getCountValues(unlistedCount))}
        </Text>
      )}
    </Section>
  );
}
