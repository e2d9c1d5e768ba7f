import { t } from "@faunaday/shared/i18n/translate";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";

import { TextField } from "@/components/forms/TextField";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { PLACE_OPTIONS } from "./editorValues";
import type { AppointmentFormState } from "./useAppointmentForm";

export function PlaceFields({ formState }: { formState: AppointmentFormState }): ReactNode {
  const { form, values, changeValues } = formState;
  const isHomeVisit = values.place === "home";

  return (
    <>
      <SegmentedControl
        label={t("appointments.editor.place")}
        options={PLACE_OPTIONS}
        value={values.place}
        onChange={(place) => changeValues({ place })}
      />
      {isHomeVisit && (
        <TextField
          control={form.control}
          name="address"
          kind="name"
          icon={MapPin}
          label={t("clients.fields.address")}
        />
      )}
    </>
  );
}
