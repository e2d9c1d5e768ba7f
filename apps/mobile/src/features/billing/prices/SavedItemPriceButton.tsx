import {
  buildAppointmentFields,
  buildAppointmentUpdate,
} from "@faunaday/shared/domains/scheduling/actions/appointments";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { useWorkspace } from "@/stores/workspace";

import { ItemPriceButton, type ItemPrice } from "./ItemPriceButton";

interface SavedItemPriceButtonProps {
  appointment: AppointmentRead;
  itemIndex: number;
}

/** An ItemPriceButton outside a form. It saves a change at once. */
export function SavedItemPriceButton({
  appointment,
  itemIndex,
}: SavedItemPriceButtonProps): ReactNode {
  const workspace = useWorkspace();
  const item = appointment.items[itemIndex];
  if (!item) return null;

  function savePrice(price: ItemPrice): Promise<void> {
    const items = appointment.items.map((other) =>
      other === item ? { ...other, ...price } : other,
    );
    const fields = buildAppointmentFields({ ...appointment, items });
    return workspace.saveMutations(
      buildAppointmentUpdate(appointment, fields, { allowOverlap: false }),
    );
  }

  return <ItemPriceButton appointmentId={appointment.id} item={item} onChange={savePrice} />;
}
