import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Sheet from "lucide-react-native/icons/sheet";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MenuButton } from "@/components/ui/MenuSheet";
import { Spinner } from "@/components/ui/Spinner";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useAccess } from "@/stores/access";

const REGISTER_ICONS = { pdf: FileText, xlsx: Sheet };

export function BreedingMenu(): ReactNode {
  const access = useAccess();
  const { startDownload, isDownloading } = useSyncedDownload({
    litters: () => true,
    animals: () => true,
    clients: () => true,
  });
  if (isDownloading)
    return (
      <View className="h-11 w-11 items-center justify-center">
        <Spinner />
      </View>
    );

  const registerActions = (["pdf", "xlsx"] as const).map((format) => ({
    icon: REGISTER_ICONS[format],
    label: t(`breeding.register.${format}`),
    description: t("breeding.register.description"),
    onPress: () =>
      startDownload({
        path: `/litter-register?format=${format}`,
        title: t("breeding.register.title"),
        format,
      }),
  }));
  return (
    <MenuButton
      title={t("breeding.title")}
      actions={[
        ...registerActions,
        access.manager && {
          icon: NotebookPen,
          label: t("breeding.advice.title"),
          onPress: () => router.push("/buyer-advice"),
        },
      ]}
    />
  );
}
