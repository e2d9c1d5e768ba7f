import { t } from "@faunaday/shared/i18n/translate";
import Download from "lucide-react-native/icons/download";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsOffline, useIsUpdateRequired } from "@/stores/workspace";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function ConnectivityBanner(): ReactNode {
  const isUpdateRequired = useIsUpdateRequired();
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningSoft px-5 py-2"
    >
      <Icon icon={isUpdateRequired ? Download : WifiOff} color="warningText" size={15} />
      <Text variant="label" color="warningText" className="shrink">
        {t(isUpdateRequired ? "sync.update.banner" : "sync.offlineBanner")}
      </Text>
    </View>
  );
}
