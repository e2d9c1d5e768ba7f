import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { ClientPickerScreen } from "@/features/clients/ClientPickerScreen";
import { useAccess } from "@/stores/access";

/** The first step of adding an animal from outside a client's screen. */
export function NewAnimalClientScreen(): ReactNode {
  return (
    <ClientPickerScreen
      title={t("animals.clientChoice.title")}
      onSelect={({ id }) => router.replace({ pathname: "/animals/new", params: { clientId: id } })}
      onAddClient={(query) =>
        router.replace({ pathname: "/clients/new", params: { query, next: "newAnimal" } })
      }
    >
      {useAccess().breeding && (
        <ListItem
          title={t("animals.ownAnimal")}
          subtitle={t("animals.clientChoice.ownAnimalHint")}
          leading={<IconBadge icon={PawPrint} size={44} />}
          trailing={null}
          onPress={() => router.replace("/animals/new")}
        />
      )}
    </ClientPickerScreen>
  );
}
