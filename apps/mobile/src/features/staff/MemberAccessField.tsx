import {
  ALL_PERMISSIONS,
  getDefaultPermissions,
  getPermissionModule,
  togglePermission,
} from "@faunaday/shared/domains/identity/rules/permissions";
import type { MemberAccess } from "@faunaday/shared/domains/identity/schemas/staff";
import { t } from "@faunaday/shared/i18n/translate";
import type { Role } from "@faunaday/shared/types/api";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import type { ControlledFieldProps } from "@/components/forms/useSchemaForm";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useActiveOrganisation } from "@/stores/workspace";

import { PermissionSwitch } from "./PermissionSwitch";

interface RoleOptionProps {
  memberRole: Role;
  isSelected: boolean;
  onPress: () => void;
}

function RoleOption({ memberRole, isSelected, onPress }: RoleOptionProps): ReactNode {
  const name = t(`staff.roles.${memberRole}.name`);
  const description = t(`staff.roles.${memberRole}.description`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      className="flex-row items-center gap-3 p-cardPadding"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? "accentText" : "outline"}
        size={24}
      />
    </Touchable>
  );
}

interface MemberAccessFieldProps<Input extends FieldValues> extends ControlledFieldProps<Input> {
  roles: readonly Role[];
}

/** Edits a role and its permissions. Permissions of a module that is off are hidden and unchanged. */
export function MemberAccessField<Input extends FieldValues>({
  control,
  name,
  roles,
}: MemberAccessFieldProps<Input>): ReactNode {
  const { modules } = useActiveOrganisation().organisation;
  const { field } = useController({ control, name });
  const access: MemberAccess = field.value;
  const [initialAccess] = useState(access);
  const availablePermissions = ALL_PERMISSIONS.filter((permission) =>
    modules.includes(getPermissionModule(permission)),
  );

  function selectRole(role: Role): void {
    if (role === access.role) return;
    field.onChange(
      role === initialAccess.role
        ? initialAccess
        : { role, permissions: getDefaultPermissions(role, modules) },
    );
  }

  return (
    <>
      <Section title={t("staff.role")}>
        <View role="radiogroup" aria-label={t("staff.role")}>
          <ListCard>
            {roles.map((role) => (
              <RoleOption
                key={role}
                memberRole={role}
                isSelected={role === access.role}
                onPress={() => selectRole(role)}
              />
            ))}
          </ListCard>
        </View>
      </Section>
      {access.role !== "owner" && (
        <Section title={t("staff.permissionsTitle")}>
          <ListCard>
            {availablePermissions.map((permission) => (
              <PermissionSwitch
                key={permission}
                permission={permission}
                value={access.permissions.includes(permission)}
                onChange={() =>
                  field.onChange({
                    ...access,
                    permissions: togglePermission(access.permissions, permission),
                  })
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
