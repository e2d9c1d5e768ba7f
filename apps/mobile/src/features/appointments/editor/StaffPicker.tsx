import {
  getStaffShortName,
  listActiveStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import { t } from "@faunaday/shared/i18n/translate";
import { uniq } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ChipGroup } from "@/components/ui/Chip";
import { createSeeAllAction } from "@/components/ui/PreviewSection";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";

const PREVIEW_COUNT = 8;

interface StaffPickerProps {
  staffUserId: string;
  onChange: (staffUserId: string) => void;
}

/** Renders nothing when there is only one staff member. */
export function StaffPicker({ staffUserId, onChange }: StaffPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const userIds = useCacheSelector(listActiveStaff).map((member) => member.userId);
  const shownUserIds = uniq([
    ...(isExpanded ? userIds : userIds.slice(0, PREVIEW_COUNT)),
    staffUserId,
  ]);
  const options = useCacheSelector((cache) =>
    shownUserIds.map((userId) => ({ value: userId, label: getStaffShortName(cache, userId) })),
  );
  const label = t("appointments.editor.staff");
  if (options.length === 1) return null;

  return (
    <View className="max-w-full items-start gap-3">
      <ChipGroup label={label} options={options} value={staffUserId} onChange={onChange} />
      {userIds.some((userId) => !shownUserIds.includes(userId)) && (
        <TextButton {...createSeeAllAction(label, userIds.length, () => setIsExpanded(true))} />
      )}
    </View>
  );
}
