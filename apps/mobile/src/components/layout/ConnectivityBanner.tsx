import { t } from "@faunaday/shared/i18n/translate";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsOffline } from "@/stores/workspace";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function ConnectivityBanner(): ReactNode {
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningSoft px-5 py-2"
    >
      <Icon icon={WifiOff} color="warningText" size={15} />
      <Text variant="label" color="warningText" className="shrink">
        {t("sync.offlineBanner")}
      </Text>
    </View>
  );
}
