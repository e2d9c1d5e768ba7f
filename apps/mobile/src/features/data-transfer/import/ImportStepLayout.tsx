import { t } from "@faunaday/shared/i18n/translate";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useIsOffline } from "@/stores/workspace";
import { contentWidth } from "@/theme/tokens";

import { TransferLayout } from "../TransferLayout";
import { formatImportError } from "./importErrors";
import type { ImportWizard } from "./useImportWizard";

const STEP_NAMES = ["file", "columns", "questions", "review"] as const;

interface ImportStepLayoutProps extends PropsWithChildren {
  wizard: ImportWizard;
  stepName: (typeof STEP_NAMES)[number];
  action: ButtonProps;
  notice?: ReactNode;
  isScrollable?: boolean;
}

export function ImportStepLayout({
  wizard,
  stepName,
  action,
  notice,
  isScrollable,
  children,
}: ImportStepLayoutProps): ReactNode {
  const isOffline = useIsOffline();

  function renderNotice(): ReactNode {
    if (notice) return notice;
    if (isOffline)
      return <Notice tone="neutral" icon={WifiOff} title={t("common.needsConnection")} />;
    return wizard.readError && <Notice tone="danger" title={formatImportError(wizard.readError)} />;
  }

  const header = (
    <>
      <ScreenHeader title={t("dataTransfer.import.title")} isForm />
      <StepProgress stepNumber={STEP_NAMES.indexOf(stepName) + 1} />
    </>
  );
  const buttons = (
    <>
      {stepName !== "file" && (
        <Button
          label={t("common.back")}
          variant="secondary"
          className="flex-1"
          isDisabled={wizard.isReading}
          onPress={wizard.showPreviousStep}
        />
      )}
      <Button
        {...action}
        className="flex-[2]"
        isLoading={wizard.isReading}
        isDisabled={action.isDisabled || isOffline}
      />
    </>
  );

  return (
    <TransferLayout
      header={header}
      notice={renderNotice()}
      buttons={buttons}
      isScrollable={isScrollable}
    >
      {children}
    </TransferLayout>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="tabHeader" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

function StepProgress({ stepNumber }: { stepNumber: number }): ReactNode {
  const stepCount = STEP_NAMES.length;
  return (
    <View
      role="progressbar"
      aria-label={t("dataTransfer.import.progress", { stepNumber, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      className="w-full flex-row gap-2 self-center px-5 pb-3"
      style={{ maxWidth: contentWidth.form }}
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          className={`h-1.5 flex-1 rounded-badge ${index < stepNumber ? "bg-accent" : "bg-surfaceMuted"}`}
        />
      ))}
    </View>
  );
}
