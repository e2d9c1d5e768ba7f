import type { PedigreeNode } from "@faunaday/shared/domains/breeding/selectors/pedigree";
import type { ParentRole } from "@faunaday/shared/domains/records/rules/ancestry";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { openPedigree } from "../navigation";

// Larger text would break inside words in the tree's narrow columns.
const MAX_TILE_FONT_SCALE = 1.3;

const TILE_CLASS_NAME = "min-h-[52px] justify-center rounded-tile px-2.5 py-1.5";

const ROLE_TONES: Record<ParentRole, Tone> = { sire: "accent", dam: "warning" };

export interface AncestorProps {
  /** The animal whose parent is shown. Undefined when that animal is unknown too. */
  child: PedigreeNode | undefined;
  role: ParentRole;
  onAdd: (child: AnimalRead, role: ParentRole) => void;
}

export function AncestorTile({
  child,
  role,
  generation,
  onAdd,
}: AncestorProps & { generation: "parent" | "grandparent" | "greatGrandparent" }): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[ROLE_TONES[role]];
  const roleLabel = t(`breeding.roles.${generation}.${role}`);
  const ancestor = child?.[role]?.animal;

  if (ancestor) {
    return (
      <Touchable
        aria-label={`${roleLabel}: ${ancestor.name}`}
        className={TILE_CLASS_NAME}
        style={{ backgroundColor: colors[background] }}
        onPress={() => openPedigree(ancestor.id)}
      >
        <Text maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="meta" color={foreground}>
          {roleLabel}
        </Text>
        <Text maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="smallTitle">
          {ancestor.name}
        </Text>
      </Touchable>
    );
  }

  if (!child || child.animal.deletedAt) {
    return (
      <View className={`${TILE_CLASS_NAME} bg-background`}>
        <Text maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="meta">
          {roleLabel}
        </Text>
        <Text maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} variant="secondary">
          {t("breeding.pedigree.unknown")}
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={t(`breeding.parents.addFor.${role}`, { name: child.animal.name })}
      className={`${TILE_CLASS_NAME} border border-dashed border-outline`}
      onPress={() => onAdd(child.animal, role)}
    >
      <View className="flex-row items-center justify-center gap-1">
        <Icon icon={Plus} color="accentText" size={15} />
        <Text
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
          variant="smallTitle"
          color="accentText"
          className="shrink"
        >
          {t(`breeding.parents.add.${role}`)}
        </Text>
      </View>
    </Touchable>
  );
}
