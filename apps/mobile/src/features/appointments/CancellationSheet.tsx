import type { NoticeChannel } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { listLaterOccurrences } from "@faunaday/shared/domains/scheduling/selectors/series";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { addEmailNotice } from "@faunaday/shared/domains/workflows/actions/clientNotice";
import { getDefaultNoticeChannel } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { BottomSheet, type SheetProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { ClientNoticePicker } from "./ClientNoticePicker";
import { composeClientText } from "./clientTexts";
import { SeriesScopePicker } from "./SeriesScopePicker";

export function CancellationSheet({
  appointment,
  isOpen,
  onClose,
}: SheetProps & { appointment: AppointmentRead }): ReactNode {
  const workspace = useWorkspace();
  const nowMs = useNowMs();
  const laterAppointments = useCacheSelector((cache) => listLaterOccurrences(cache, appointment));
  const defaultChannel = useCacheSelector((cache) =>
    getDefaultNoticeChannel(cache, appointment, nowMs),
  );
  const [includesLater, setIncludesLater] = useState(false);
  const [selectedChannel, setSelectedChannel] = useState<NoticeChannel>();
  const channel = selectedChannel ?? defaultChannel;
  const appointments = includesLater ? [appointment, ...laterAppointments] : [appointment];
  const count = appointments.length;

  function closeSheet(): void {
    onClose();
    setIncludesLater(false);
    setSelectedChannel(undefined);
  }

  async function cancelAppointments(): Promise<void> {
    if (!isOpen) return;
    closeSheet();
    const updates = appointments.flatMap((other) =>
      buildStatusChange(workspace.cache, other, "cancelled"),
    );
    const mutations =
      channel === "email"
        ? addEmailNotice(updates, includesLater ? appointment.start : undefined)
        : updates;
    const isSaved = await reportOutcome(
      workspace.saveMutations(...mutations),
      t("appointments.cancellation.done", { count }),
    );
    if (isSaved && channel === "text")
      composeClientText(
        workspace.cache,
        appointment,
        includesLater ? "seriesCancelled" : "cancelled",
      );
  }

  const footer = (
    <>
      <Button
        label={t("appointments.cancellation.confirm", { count })}
        variant="destructive"
        onPress={cancelAppointments}
      />
      <Button label={t("appointments.detail.keep")} variant="secondary" onPress={closeSheet} />
    </>
  );

  return (
    <BottomSheet
      title={t("appointments.detail.cancelTitle")}
      isOpen={isOpen}
      footer={footer}
      onClose={closeSheet}
    >
      <Text>{t("appointments.detail.cancelMessage")}</Text>
      <SeriesScopePicker
        laterCount={laterAppointments.length}
        includesLater={includesLater}
        onChange={setIncludesLater}
      />
      <ClientNoticePicker appointment={appointment} value={channel} onChange={setSelectedChannel} />
    </BottomSheet>
  );
}
