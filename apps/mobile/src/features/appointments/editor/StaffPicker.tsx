import { t } from "@faunaday/shared/i18n/translate";
import { getStaffShortName, listActiveStaff } from "@faunaday/shared/selectors/staff";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";

import { ChipGroup } from "@/components/ui/Chip";
import { useCacheSelector } from "@/stores/records";

interface StaffPickerProps {
  staffUserId: string;
  onChange: (staffUserId: string) => void;
}

/** Renders nothing for a person who works alone. */
export function StaffPicker({ staffUserId, onChange }: StaffPickerProps): ReactNode {
  const options = useCacheSelector((cache) =>
    uniq([...listActiveStaff(cache).map((member) => member.userId), staffUserId]).map((userId) => ({
      value: userId,
      label: getStaffShortName(cache, userId),
    })),
  );
  return (
    options.length > 1 && (
      <ChipGroup
        label={t("appointments.editor.staff")}
        options={options}
        value={staffUserId}
        onChange={onChange}
      />
    )
  );
}
