import { listDisplayWeekdays } from "@faunaday/shared/domains/identity/formatters/hours";
import { formatWeekday } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { xor } from "es-toolkit";
import Copy from "lucide-react-native/icons/copy";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";

interface CopyHoursButtonProps {
  weekday: number;
  onCopy: (targetWeekdays: number[]) => void;
}

export function CopyHoursButton({ weekday, onCopy }: CopyHoursButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = listDisplayWeekdays().filter((other) => other !== weekday);

  function copyHours(): void {
    onCopy(targetWeekdays);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={t("settings.hours.copy")}
        icon={Copy}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t("settings.hours.copyTitle", { day: formatWeekday(weekday, "weekdayLong") })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t("common.copy")}
            isDisabled={targetWeekdays.length === 0}
            onPress={copyHours}
          />
        }
      >
        <View className="flex-row flex-wrap gap-2">
          {otherWeekdays.map((other) => (
            <Chip
              key={other}
              role="checkbox"
              layout="third"
              label={formatWeekday(other, "weekdayLong")}
              isSelected={targetWeekdays.includes(other)}
              onPress={() => setTargetWeekdays(xor(targetWeekdays, [other]))}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
