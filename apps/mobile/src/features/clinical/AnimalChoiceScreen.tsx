import type { ReactNode } from "react";

import { FormScrollView } from "@/components/forms/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";

interface AnimalChoiceScreenProps {
  title: string;
  question: string;
  onSelect: (animalId: string) => void;
}

/** The first step of a report or a plan that was not started from an animal's record. */
export function AnimalChoiceScreen({
  title,
  question,
  onSelect,
}: AnimalChoiceScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} isForm />} isScrollable={false}>
      <FormScrollView>
        <Section title={question}>
          <AnimalPicker animalId="" onChange={onSelect} />
        </Section>
      </FormScrollView>
    </Screen>
  );
}
