import { isLivingOwnAnimal } from "@faunaday/shared/domains/breeding/rules/litters";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { reportOutcome } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

function ExternalSwitch({ animal }: { animal: AnimalRead }): ReactNode {
  const workspace = useWorkspace();
  return (
    <View className="p-cardPadding">
      <SwitchRow
        label={t("breeding.parents.external")}
        description={t("breeding.parents.externalHint")}
        value={animal.isExternal}
        onChange={(isExternal) =>
          reportOutcome(
            workspace.saveMutations(buildUpdateMutation("animals", animal, { isExternal })),
          )
        }
      />
    </View>
  );
}

/** Renders nothing for a client's animal that the organisation did not hand over. */
export function OwnershipSection({ animal }: { animal: AnimalRead }): ReactNode {
  const buyer = useRecord("clients", animal.buyerId);
  const handedOverOn = buyer && animal.handedOverOn;
  const canHandOver = isLivingOwnAnimal(animal);
  const canBeExternal = animal.clientId === null && animal.litterId === null;
  if (animal.deletedAt || !(handedOverOn || canHandOver || canBeExternal)) return null;

  return (
    <Section title={t("breeding.handOver.ownership")}>
      <ListCard>
        {handedOverOn ? (
          <ListItem
            title={t("breeding.handOver.handedOverTo", { buyer: formatClientName(buyer) })}
            subtitle={formatDate(handedOverOn, "dayMonthYear")}
            leading={<IconBadge icon={HeartHandshake} tone="success" size={44} />}
            onPress={() => router.push(`/animals/${animal.id}/buyer`)}
          />
        ) : null}
        {canHandOver && (
          <ListItem
            title={t("breeding.handOver.open")}
            subtitle={t("breeding.handOver.openHint")}
            leading={<IconBadge icon={HeartHandshake} size={44} />}
            onPress={() => router.push(`/animals/${animal.id}/hand-over`)}
          />
        )}
        {canBeExternal && <ExternalSwitch animal={animal} />}
      </ListCard>
    </Section>
  );
}
