import {
  getStaffShortName,
  listAppointmentStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import { compact, uniq } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/components/ui/Chip";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";

/** The staffUserId of the "Anyone" chip. */
export const ANYONE = "";

const PREVIEW_COUNT = 8;

interface StaffPickerProps {
  staffUserId: string;
  /** The animal's usual person. */
  usualUserId?: string;
  offersAnyone?: boolean;
  onChange: (staffUserId: string) => void;
}

/** Renders nothing when only one person takes appointments. */
export function StaffPicker({
  staffUserId,
  usualUserId,
  offersAnyone,
  onChange,
}: StaffPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const userIds = useCacheSelector(listAppointmentStaff).map((member) => member.userId);
  const shownUserIds = uniq(
    compact([
      ...(isExpanded ? userIds : userIds.slice(0, PREVIEW_COUNT)),
      usualUserId,
      staffUserId,
    ]),
  );
  const options = useCacheSelector((cache) =>
    shownUserIds.map((userId) => {
      const name = getStaffShortName(cache, userId);
      return {
        value: userId,
        label: userId === usualUserId ? t("appointments.editor.usualStaff", { name }) : name,
      };
    }),
  );
  const label = t("appointments.editor.staff");
  if (options.length === 1 && staffUserId !== ANYONE) return null;

  const anyoneOption = { value: ANYONE, label: t("appointments.editor.anyone") };
  return (
    <View className="max-w-full items-start gap-3">
      <ChipGroup
        label={label}
        options={offersAnyone ? [...options, anyoneOption] : options}
        value={staffUserId}
        onChange={onChange}
      />
      {userIds.some((userId) => !shownUserIds.includes(userId)) && (
        <TextButton {...createSeeAllAction(label, userIds.length, () => setIsExpanded(true))} />
      )}
    </View>
  );
}
