import type { NoticeChannel } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { listNoticeChannels } from "@faunaday/shared/domains/workflows/selectors/clientNotice";
import { t } from "@faunaday/shared/i18n/translate";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { useCacheSelector, useRecord } from "@/stores/records";

interface ClientNoticePickerProps {
  appointment: AppointmentRead;
  value: NoticeChannel;
  onChange: (channel: NoticeChannel) => void;
}

/** Renders nothing if the client cannot be reached. */
export function ClientNoticePicker({
  appointment,
  ...choiceProps
}: ClientNoticePickerProps): ReactNode {
  const client = useRecord("clients", appointment.clientId);
  const channels = useCacheSelector((cache) => listNoticeChannels(cache, appointment));
  if (!client || channels.length === 0) return null;

  const title = t("appointments.notice.title", { name: client.firstName });
  const options = [...channels, "none" as const].map((channel) => ({
    value: channel,
    label: t(`appointments.notice.channels.${channel}`),
  }));
  return (
    <Section title={title}>
      <ChipGroup label={title} options={options} {...choiceProps} />
    </Section>
  );
}
