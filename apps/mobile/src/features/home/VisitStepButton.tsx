import type { VisitStep } from "@faunaday/shared/domains/scheduling/rules/visitProgress";
import { t } from "@faunaday/shared/i18n/translate";
import CircleCheck from "lucide-react-native/icons/circle-check";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactNode } from "react";

import { CompactButton } from "@/components/ui/CompactButton";
import { MenuSheet } from "@/components/ui/MenuSheet";

const STEP_ICONS = { arrived: LogIn, ready: CircleCheck, collected: LogOut };

interface VisitStepButtonProps {
  animalName: string;
  remainingSteps: readonly VisitStep[];
  isDisabled: boolean;
  onRecordStep: (step: VisitStep) => void;
}

/** A press records the next step. A long press offers the later ones too. */
export function VisitStepButton({
  animalName: name,
  remainingSteps,
  isDisabled,
  onRecordStep,
}: VisitStepButtonProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [nextStep] = remainingSteps;
  if (!nextStep) return null;

  return (
    <>
      <CompactButton
        label={t(`visits.steps.${nextStep}`)}
        accessibilityLabel={t(`visits.markStep.${nextStep}`, { name })}
        variant={nextStep === "collected" ? "primary" : "secondary"}
        isDisabled={isDisabled}
        onPress={() => onRecordStep(nextStep)}
        onLongPress={remainingSteps.length > 1 ? () => setIsMenuOpen(true) : undefined}
      />
      <MenuSheet
        title={name}
        actions={remainingSteps.map((step) => ({
          icon: STEP_ICONS[step],
          label: t(`visits.steps.${step}`),
          onPress: () => onRecordStep(step),
        }))}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
