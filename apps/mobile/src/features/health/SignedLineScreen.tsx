import { describeReportLine } from "@faunaday/shared/domains/clinical/formatters/reportLines";
import type {
  LineCollection,
  ReportLine,
} from "@faunaday/shared/domains/clinical/selectors/reportLines";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useAccess } from "@/stores/access";
import { useAnimalHistory } from "@/stores/history";
import { useRecord } from "@/stores/records";
import { useWeightUnit } from "@/stores/workspace";

import { WithdrawalSheet } from "./WithdrawalSheet";
import { WithdrawnLineItem } from "./WithdrawnLineItem";

function LineDetails({ line }: { line: ReportLine }): ReactNode {
  const { title, details } = describeReportLine(line, useWeightUnit());
  return (
    <>
      <Card>
        <Text variant="title" selectable>
          {title}
        </Text>
        {details !== undefined && <Text selectable>{details}</Text>}
        {"notes" in line && line.notes !== "" && <Text selectable>{line.notes}</Text>}
      </Card>
      <Notice
        tone="success"
        icon={Lock}
        title={t("health.signedLine.title")}
        message={t("health.signedLine.message")}
      />
    </>
  );
}

interface SignedLineScreenProps {
  collection: LineCollection;
  initialLine: ReportLine;
}

export function SignedLineScreen({ collection, initialLine }: SignedLineScreenProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const line = useRecord(collection, initialLine.id) ?? initialLine;
  const animal = useRecord("animals", line.animalId);
  // Undefined for a member without clinical access, and for an old report until it is fetched.
  const report = useRecord("visitReports", line.visitReportId);
  const canWithdraw = useAccess().clinical && !line.deletedAt && !animal?.deletedAt;
  useAnimalHistory([line.animalId]);

  const footer = (canWithdraw || report) && (
    <ActionBar>
      {canWithdraw && (
        <Button
          label={t("health.withdrawal.action")}
          variant="secondary"
          className="flex-1"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {report && (
        <Button
          label={t("visitReports.open")}
          className="flex-1"
          onPress={() => router.dismissTo(`/visit-reports/${report.id}`)}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      header={<ScreenHeader title={t("health.title")} subtitle={animal?.name} />}
      footer={footer}
      isContentFocusable
    >
      {line.deletedAt ? (
        <ListCard>
          <WithdrawnLineItem line={line} />
        </ListCard>
      ) : (
        <LineDetails line={line} />
      )}
      <WithdrawalSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        collection={collection}
        line={line}
      />
    </Screen>
  );
}
