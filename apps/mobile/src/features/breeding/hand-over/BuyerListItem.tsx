import { formatClientName } from "@faunaday/shared/formatters/names";
import type { ClientRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { InitialsAvatar } from "@/components/ui/InitialsAvatar";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";

export function BuyerListItem({
  buyer,
  ...itemProps
}: { buyer: ClientRead } & Partial<ListItemProps>): ReactNode {
  const name = formatClientName(buyer);
  return (
    <ListItem
      title={name}
      subtitle={buyer.phone ?? buyer.email}
      leading={<InitialsAvatar name={name} />}
      {...itemProps}
    />
  );
}
