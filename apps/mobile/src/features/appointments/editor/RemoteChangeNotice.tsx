import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { Notice } from "@/components/ui/Notice";
import { useRecord } from "@/stores/records";

import { useAppointmentSummary } from "../useAppointmentSummary";
import type { AppointmentForm } from "./editorValues";

const COMPARED_FIELDS = ["start", "end", "staffUserId", "animalId", "status"] as const;

interface RemoteChangeNoticeProps {
  form: AppointmentForm;
  /** The appointment as it was when the form opened. */
  savedRecord: AppointmentRead;
  timezone: string;
}

export function RemoteChangeNotice({
  form,
  savedRecord,
  timezone,
}: RemoteChangeNoticeProps): ReactNode {
  const currentRecord = useRecord("appointments", savedRecord.id) ?? savedRecord;
  const { animal, staffName } = useAppointmentSummary(currentRecord);
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  // While the screen closes, the cache already holds this form's own change.
  if (isSubmitting || isSubmitSuccessful) return null;
  if (COMPARED_FIELDS.every((name) => currentRecord[name] === savedRecord[name])) return null;

  return (
    <Notice
      tone="accent"
      icon={RefreshCw}
      title={t("appointments.editor.changedElsewhere")}
      message={joinDetails(
        currentRecord.animalId !== savedRecord.animalId && animal?.name,
        t(`appointments.statuses.${currentRecord.status}`),
        formatDateTime(currentRecord.start, timezone),
        staffName && t("appointments.withStaff", { staffName }),
      )}
    />
  );
}
