import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { Species } from "@faunaday/shared/types/api";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { SPECIES_OPTIONS } from "@/features/animals/animalOptions";
import { reportOutcome, showMessage } from "@/stores/feedback";
import { useActiveOrganisation } from "@/stores/workspace";

export function BookableSpeciesSection(): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const title = t("onlineBooking.settings.species");

  async function toggleSpecies(species: Species): Promise<void> {
    const bookingSpecies = xor(organisation.bookingSpecies, [species]);
    if (bookingSpecies.length === 0)
      return showMessage(title, t("onlineBooking.settings.speciesRequired"));
    const mutation = buildUpdateMutation("organisations", organisation, { bookingSpecies });
    await reportOutcome(workspace.saveMutations(mutation));
  }

  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">
        {SPECIES_OPTIONS.map(({ value, label, leading }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            leading={leading}
            isSelected={organisation.bookingSpecies.includes(value)}
            onPress={() => toggleSpecies(value)}
          />
        ))}
      </View>
    </Section>
  );
}
