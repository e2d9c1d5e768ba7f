import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";

export function openNewLitter(parentId?: string): void {
  router.push({ pathname: "/litters/new", params: parentId ? { parentId } : {} });
}

/** The only row of a section that has no litters. */
export function AddLitterItem({
  subtitle,
  parentId,
}: {
  subtitle: string;
  parentId?: string;
}): ReactNode {
  return (
    <ListItem
      title={t("breeding.litter.add")}
      titleColor="accentText"
      subtitle={subtitle}
      leading={<IconBadge icon={Plus} size={44} />}
      onPress={() => openNewLitter(parentId)}
    />
  );
}
