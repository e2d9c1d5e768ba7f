import { formatMedicineCourse } from "@faunaday/shared/domains/records/formatters/health";
import type { MedicineRead } from "@faunaday/shared/types/api";
import Pill from "lucide-react-native/icons/pill";
import type { ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem, type ListItemProps } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";

interface MedicineItemProps extends Pick<ListItemProps, "action" | "onPress"> {
  medicine: MedicineRead;
}

export function MedicineItem({ medicine, ...itemProps }: MedicineItemProps): ReactNode {
  return (
    <ListItem {...itemProps} title={medicine.name} leading={<IconBadge icon={Pill} />}>
      {/* Not the subtitle, which would truncate long directions. */}
      {medicine.directions ? <Text variant="secondary">{medicine.directions}</Text> : null}
      <Text variant="secondary">{formatMedicineCourse(medicine)}</Text>
    </ListItem>
  );
}
