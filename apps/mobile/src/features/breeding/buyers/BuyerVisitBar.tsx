import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactNode } from "react";

import { ActionBar } from "@/components/layout/ActionBar";
import { Button } from "@/components/ui/Button";

/** The main action for a breeder's client who has no animal yet. */
export function BuyerVisitBar({ clientId }: { clientId: string }): ReactNode {
  return (
    <ActionBar>
      <Button
        label={t("breeding.visit.title")}
        icon={CalendarPlus}
        className="flex-1"
        onPress={() => router.push({ pathname: "/buyer-visits/new", params: { clientId } })}
      />
    </ActionBar>
  );
}
