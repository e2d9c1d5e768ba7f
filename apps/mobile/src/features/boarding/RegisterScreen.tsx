import {
  findRegisterRangeError,
  getPresetRanges,
  REGISTER_PRESETS,
  type RegisterRange,
} from "@faunaday/shared/domains/boarding/rules/registerRange";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import type { FileFormat } from "@faunaday/shared/types/api";
import { isEqual } from "es-toolkit";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileDown from "lucide-react-native/icons/file-down";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useState, type ReactNode } from "react";

import { DateTimeInput } from "@/components/forms/DateTimeField";
import { Field, FieldError } from "@/components/forms/Field";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/Chip";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSyncedDownload } from "@/features/sync-status/useSyncedDownload";
import { useToday } from "@/stores/clock";
import { useRecords } from "@/stores/records";
import { useActiveLocation, useIsOffline, useWorkspace } from "@/stores/workspace";

const FORMAT_OPTIONS = (["pdf", "xlsx"] as const).map((format) => ({
  value: format,
  label: t(`register.formats.${format}`),
}));

function RangeFields({
  range,
  onChange,
}: {
  range: RegisterRange;
  onChange: (range: RegisterRange) => void;
}): ReactNode {
  const presetRanges = getPresetRanges(useToday());
  const errorCode = findRegisterRangeError(range);
  return (
    <Section title={t("register.period")}>
      <ChipGroup
        label={t("register.period")}
        options={REGISTER_PRESETS.map((preset) => ({
          value: preset,
          label: t(`register.presets.${preset}`),
        }))}
        value={REGISTER_PRESETS.find((preset) => isEqual(presetRanges[preset], range))}
        onChange={(preset) => preset && onChange(presetRanges[preset])}
      />
      <FieldRow>
        {(["from", "to"] as const).map((name) => (
          <Field key={name} label={t(`register.${name}`)}>
            <DateTimeInput
              mode="date"
              label={t(`register.${name}`)}
              value={range[name]}
              text={formatDate(range[name], "dayMonthYear")}
              onChange={(date) => onChange({ ...range, [name]: date })}
            />
          </Field>
        ))}
      </FieldRow>
      <FieldError message={errorCode && formatErrorCode(errorCode)} />
    </Section>
  );
}

export function RegisterScreen(): ReactNode {
  const location = useActiveLocation();
  const hasOtherLocations = useRecords("locations").length > 1;
  const isOffline = useIsOffline();
  const { cache } = useWorkspace();
  const { startDownload, isDownloading } = useSyncedDownload({
    stays: true,
    boxes: true,
    animals: ({ id }) => cache.listByField("stays", "animalId", id).length > 0,
    clients: ({ id }) => cache.listByField("stays", "clientId", id).length > 0,
  });
  const [range, setRange] = useState(getPresetRanges(useToday()).thisMonth);
  const [format, setFormat] = useState<FileFormat>("pdf");
  const [isDetailed, setIsDetailed] = useState(false);
  const [includesAllLocations, setIncludesAllLocations] = useState(false);

  function downloadRegister(): void {
    const query = new URLSearchParams({ ...range, format, includeDetails: String(isDetailed) });
    if (!includesAllLocations) query.append("locationId", location.id);
    startDownload({
      path: `/register?${query}`,
      title: t("register.fileTitle", { ...range }),
      format,
    });
  }

  const footer = (
    <ActionBar>
      <Button
        label={t("register.download")}
        icon={FileDown}
        className="flex-1"
        isLoading={isDownloading}
        isDisabled={isOffline || findRegisterRangeError(range) !== undefined}
        onPress={downloadRegister}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t("register.title")} />}
      footer={footer}
      isScrollable={false}
    >
      <FormScrollView>
        {isOffline && <Notice tone="neutral" icon={WifiOff} title={t("common.needsConnection")} />}
        <ListCard>
          <ListItem
            title={t("register.heading")}
            subtitle={t("register.description")}
            leading={<IconBadge icon={ClipboardList} />}
          />
        </ListCard>
        <RangeFields range={range} onChange={setRange} />
        <Section title={t("register.format")}>
          <SegmentedControl
            label={t("register.format")}
            options={FORMAT_OPTIONS}
            value={format}
            onChange={setFormat}
          />
          <Card>
            <SwitchRow
              label={t("register.detailed")}
              description={t("register.detailedHint")}
              value={isDetailed}
              onChange={setIsDetailed}
            />
            {hasOtherLocations && (
              <SwitchRow
                label={t("register.allLocations")}
                description={t("register.allLocationsHint", { location: location.name })}
                value={includesAllLocations}
                onChange={setIncludesAllLocations}
              />
            )}
          </Card>
        </Section>
      </FormScrollView>
    </Screen>
  );
}
