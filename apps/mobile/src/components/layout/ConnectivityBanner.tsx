import { t } from "@faunaday/shared/i18n/translate";
import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Download from "lucide-react-native/icons/download";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useHasServerError, useIsOffline, useIsUpdateRequired } from "@/stores/workspace";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

function useBannerContent(): { icon: LucideIcon; text: string } | undefined {
  const isUpdateRequired = useIsUpdateRequired();
  const hasServerError = useHasServerError();
  const isOffline = useIsOffline();
  if (isUpdateRequired) return { icon: Download, text: t("sync.update.banner") };
  if (hasServerError) return { icon: CloudAlert, text: t("sync.serverError.banner") };
  return isOffline ? { icon: WifiOff, text: t("sync.offlineBanner") } : undefined;
}

export function ConnectivityBanner(): ReactNode {
  const content = useBannerContent();
  if (!content) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-warningSoft px-5 py-2"
    >
      <Icon icon={content.icon} color="warningText" size={15} />
      <Text variant="label" color="warningText" className="shrink">
        {content.text}
      </Text>
    </View>
  );
}
