import type { NoticeChannel } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { getDefaultNoticeChannel } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ClientNoticePicker } from "@/features/appointments/ClientNoticePicker";
import { useNowMs } from "@/stores/clock";
import { useCacheSelector } from "@/stores/records";

import { useStatusChange } from "./useStatusChange";

/** Books a cancelled appointment again, and offers to notify the client. */
export function RestorationSheet({
  appointment,
  isOpen,
  onClose,
}: SheetProps & { appointment: AppointmentRead }): ReactNode {
  const changeStatus = useStatusChange(appointment);
  const nowMs = useNowMs();
  const defaultChannel = useCacheSelector((cache) =>
    getDefaultNoticeChannel(cache, appointment, nowMs),
  );
  const [selectedChannel, setSelectedChannel] = useState<NoticeChannel>();
  const channel = selectedChannel ?? defaultChannel;

  async function restoreAppointment(): Promise<void> {
    if (!isOpen) return;
    onClose();
    await changeStatus("booked", channel);
  }

  return (
    <BottomSheet
      title={t("appointments.detail.restoreTitle")}
      isOpen={isOpen}
      footer={<Button label={t("appointments.detail.restore")} onPress={restoreAppointment} />}
      onClose={onClose}
    >
      <ClientNoticePicker appointment={appointment} value={channel} onChange={setSelectedChannel} />
    </BottomSheet>
  );
}
