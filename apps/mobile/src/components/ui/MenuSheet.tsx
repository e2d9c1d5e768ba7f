import { t } from "@faunaday/shared/i18n/translate";
import { compact } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState, type ReactNode } from "react";

import { useRuntime } from "@/stores/runtime";

import { BottomSheet, type SheetProps } from "./BottomSheet";
import { ListCard } from "./Card";
import { IconBadge } from "./IconBadge";
import { IconButton } from "./IconButton";
import { ListItem } from "./ListItem";

interface MenuAction {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** Falsy entries are skipped, so an action can be written as `condition && {…}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuProps & SheetProps): ReactNode {
  const { hasHardwareKeyboard } = useRuntime().services;
  const [sheetKey, setSheetKey] = useState(0);

  function closeMenu(): void {
    // Remounting skips the exit animation, which restores focus before the next overlay opens.
    if (hasHardwareKeyboard) setSheetKey(sheetKey + 1);
    sheetProps.onClose();
  }

  return (
    <BottomSheet key={sheetKey} {...sheetProps}>
      <ListCard>
        {compact(actions).map(({ icon, label, description, isDestructive, onPress }) => (
          <ListItem
            key={label}
            title={label}
            titleColor={isDestructive ? "dangerText" : undefined}
            subtitle={description}
            leading={<IconBadge icon={icon} tone={isDestructive ? "danger" : "accent"} />}
            trailing={null}
            onPress={() => {
              closeMenu();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}

/** A header button that opens a MenuSheet. */
export function MenuButton(menuProps: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t("common.moreActions")} onPress={() => setIsOpen(true)} />
      <MenuSheet {...menuProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
