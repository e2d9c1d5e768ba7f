import { t } from "@faunaday/shared/i18n/translate";
import type { Permission } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import House from "lucide-react-native/icons/house";
import PawPrint from "lucide-react-native/icons/paw-print";
import Scissors from "lucide-react-native/icons/scissors";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconBadge } from "@/components/ui/IconBadge";
import { SwitchRow, type SwitchRowProps } from "@/components/ui/SwitchRow";

const PERMISSION_ICONS: Record<Permission, LucideIcon> = {
  calendar: CalendarDays,
  grooming: Scissors,
  boarding: House,
  register: ClipboardList,
  clinic: Stethoscope,
  physio: Activity,
  breeding: PawPrint,
  billing: Banknote,
};

interface PermissionSwitchProps extends Pick<SwitchRowProps, "value" | "onChange"> {
  /** Every module name is a permission too. */
  permission: Permission;
}

export function PermissionSwitch({ permission, ...switchProps }: PermissionSwitchProps): ReactNode {
  return (
    <View className="p-cardPadding">
      <SwitchRow
        {...switchProps}
        label={t(`staff.permissions.${permission}.name`)}
        description={t(`staff.permissions.${permission}.description`)}
        leading={<IconBadge icon={PERMISSION_ICONS[permission]} />}
      />
    </View>
  );
}
