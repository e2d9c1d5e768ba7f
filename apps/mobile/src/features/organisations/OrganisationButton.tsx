import { t } from "@faunaday/shared/i18n/translate";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useActiveOrganisation } from "@/stores/workspace";

import { OrganisationList } from "./OrganisationList";

/** Shows the active organisation and location, and opens the switcher. */
export function OrganisationButton({ className }: { className: string }): ReactNode {
  const { organisation, location } = useActiveOrganisation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t("organisations.switchFrom", {
          organisation: organisation.name,
          location: location.name,
        })}
        className={`min-h-11 justify-center rounded-input ${className}`}
        onPress={() => setIsOpen(true)}
      >
        <View className="flex-row items-center gap-1">
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
            {organisation.name}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </View>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {location.name}
        </Text>
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        title={t("organisations.switch")}
        onClose={() => setIsOpen(false)}
      >
        <OrganisationList activeLocationId={location.id} onChoose={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}
