import { formatCareRounds } from "@faunaday/shared/domains/boarding/formatters/careLines";
import { ROUNDS } from "@faunaday/shared/domains/boarding/rules/rounds";
import {
  careLineSchema,
  confirmCareLine,
  createCareLine,
  MAX_CARE_LINE_COUNT,
  toggleCareRound,
} from "@faunaday/shared/domains/boarding/schemas/careLines";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { CareLine } from "@faunaday/shared/types/api";
import Pill from "lucide-react-native/icons/pill";
import Trash from "lucide-react-native/icons/trash";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Field, FieldError } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { CompactButton } from "@/components/ui/CompactButton";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { TextInput } from "@/components/ui/TextInput";

interface LineProps {
  line: CareLine;
  onChange: (line: CareLine) => void;
  onRemove: () => void;
}

function UnconfirmedMedicine({
  line,
  guestName,
  onChange,
  onRemove,
}: LineProps & { guestName: string }): ReactNode {
  const { name } = line;
  return (
    <Notice
      icon={Pill}
      title={t("round.care.confirmTitle", { name: guestName, medicine: name })}
      message={joinDetails(line.directions, formatCareRounds(line))}
    >
      <View className="-my-1 flex-row items-center justify-end gap-5">
        <TextButton
          label={t("round.care.remove")}
          accessibilityLabel={t("round.care.removeNamed", { name })}
          onPress={onRemove}
        />
        <CompactButton
          variant="primary"
          label={t("round.care.confirm")}
          accessibilityLabel={t("round.care.confirmNamed", { name })}
          onPress={() => onChange(confirmCareLine(line))}
        />
      </View>
    </Notice>
  );
}

function CareLineCard({
  line,
  showsErrors,
  onChange,
  onRemove,
}: LineProps & { showsErrors: boolean }): ReactNode {
  const textKey = line.kind === "medicine" ? "round.care.medicine" : "round.care.food";
  const issues = showsErrors ? careLineSchema.safeParse(line).error?.issues : undefined;
  const findError = (name: keyof CareLine): string | undefined =>
    issues?.find(({ path }) => path[0] === name)?.message;

  return (
    <Card>
      <Field label={t(`${textKey}.name`)} error={findError("name")}>
        <TextInput
          label={t(`${textKey}.name`)}
          placeholder={t(`${textKey}.namePlaceholder`)}
          value={line.name}
          error={findError("name") !== undefined}
          autoFocus={line.name === ""}
          autoCorrect={false}
          action={
            <IconButton
              icon={Trash}
              label={t("round.care.removeNamed", { name: line.name })}
              onPress={onRemove}
            />
          }
          onChangeText={(name) => onChange({ ...line, name })}
        />
      </Field>
      <Field label={t(`${textKey}.directions`)} error={findError("directions")}>
        <TextInput
          label={t(`${textKey}.directions`)}
          placeholder={t(`${textKey}.directionsPlaceholder`)}
          value={line.directions}
          error={findError("directions") !== undefined}
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(directions) => onChange({ ...line, directions })}
        />
      </Field>
      <Field label={t("round.care.rounds")} error={findError("rounds")}>
        <View className="flex-row flex-wrap gap-2">
          {ROUNDS.map((round) => (
            <Chip
              key={round}
              role="checkbox"
              layout="third"
              label={t(`round.names.${round}`)}
              isSelected={line.rounds.includes(round)}
              onPress={() => onChange(toggleCareRound(line, round))}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}

interface CareLineFieldsProps {
  guestName: string;
  lines: CareLine[];
  /** Shows only the unconfirmed medicines. */
  isCollapsed?: boolean;
  showsErrors: boolean;
  onChange: (lines: CareLine[]) => void;
}

export function CareLineFields({
  guestName,
  lines,
  isCollapsed,
  showsErrors,
  onChange,
}: CareLineFieldsProps): ReactNode {
  function renderLine(line: CareLine): ReactNode {
    const props: LineProps = {
      line,
      onChange: (edited) => onChange(lines.map((other) => (other === line ? edited : other))),
      onRemove: () => onChange(lines.filter((other) => other !== line)),
    };
    if (!line.confirmedAt)
      return <UnconfirmedMedicine key={line.id} {...props} guestName={guestName} />;
    return !isCollapsed && <CareLineCard key={line.id} {...props} showsErrors={showsErrors} />;
  }

  return (
    <>
      {lines.map(renderLine)}
      {lines.length > MAX_CARE_LINE_COUNT && (
        <FieldError message={t("round.care.tooManyLines", { maximum: MAX_CARE_LINE_COUNT })} />
      )}
      {!isCollapsed && lines.length < MAX_CARE_LINE_COUNT && (
        <FieldRow>
          <Button
            label={t("round.care.food.add")}
            icon={Utensils}
            size="small"
            variant="secondary"
            onPress={() => onChange([...lines, createCareLine("food")])}
          />
          <Button
            label={t("round.care.medicine.add")}
            icon={Pill}
            size="small"
            variant="secondary"
            onPress={() => onChange([...lines, createCareLine("medicine")])}
          />
        </FieldRow>
      )}
    </>
  );
}
