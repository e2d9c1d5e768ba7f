import { PARENT_ROLES, type ParentRole } from "@faunaday/shared/domains/records/rules/ancestry";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, ListCard } from "@/components/ui/Card";

import { AncestorTile, type AncestorProps } from "./AncestorTile";
import { openPedigree } from "../navigation";
import { ParentListItem } from "../parents/ParentListItem";

/** Half of the bracket that joins two parents: from the sire down, or from the dam up. */
function BracketHalf({ role }: { role: ParentRole }): ReactNode {
  const lineClassName =
    role === "sire" ? "bottom-0 rounded-tl-md border-t" : "top-0 rounded-bl-md border-b";
  return (
    <View className="w-2">
      <View className={`absolute inset-x-0 h-1/2 border-l border-outline ${lineClassName}`} />
    </View>
  );
}

function GrandparentRow({ child, role, onAdd }: AncestorProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <View className="flex-[5]">
        <AncestorTile child={child} role={role} generation="grandparent" onAdd={onAdd} />
      </View>
      <View className="h-px w-2 bg-outline" />
      <View className="flex-[7]">
        {PARENT_ROLES.map((ancestorRole) => (
          <View key={ancestorRole} className="flex-row">
            <BracketHalf role={ancestorRole} />
            <View className="flex-1 py-0.5">
              <AncestorTile
                child={child?.[role]}
                role={ancestorRole}
                generation="greatGrandparent"
                onAdd={onAdd}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The sire's or the dam's branch: the parent as the card's header, above two columns. */
export function PedigreeBranch({ child, role, onAdd }: AncestorProps): ReactNode {
  const parent = child?.[role];
  if (!parent) {
    return (
      <Card>
        <AncestorTile child={child} role={role} generation="parent" onAdd={onAdd} />
      </Card>
    );
  }

  const { animal } = parent;
  return (
    <ListCard>
      <ParentListItem role={role} parent={animal} onPress={() => openPedigree(animal.id)} />
      <View className="gap-2 p-cardPadding">
        {PARENT_ROLES.map((grandparentRole) => (
          <GrandparentRow
            key={grandparentRole}
            child={parent}
            role={grandparentRole}
            onAdd={onAdd}
          />
        ))}
      </View>
    </ListCard>
  );
}
