import { t } from "@faunaday/shared/i18n/translate";
import { useEffect, type ReactNode } from "react";
import { create } from "zustand";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { useActiveLocation } from "@/stores/workspace";

import { OrganisationList } from "./OrganisationList";

const useIsOpen = create<boolean>(() => false);

export function openOrganisationSwitcher(): void {
  useIsOpen.setState(true);
}

function closeSwitcher(): void {
  useIsOpen.setState(false);
}

/** Mounted apart from its button, which moves between Home and the side rail as the width changes. */
export function OrganisationSwitcher(): ReactNode {
  const location = useActiveLocation();
  useEffect(() => closeSwitcher, []);
  return (
    <BottomSheet isOpen={useIsOpen()} title={t("organisations.switch")} onClose={closeSwitcher}>
      <OrganisationList activeLocationId={location.id} onChoose={closeSwitcher} />
    </BottomSheet>
  );
}
