import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileDown from "lucide-react-native/icons/file-down";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { MenuButton } from "@/components/ui/MenuSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { useRuntime } from "@/stores/runtime";
import { MAX_HEADER_FONT_SCALE, useFontScale } from "@/theme/fontScale";

import { BOARD_VIEWS, type BoardView, type BoardViewProps } from "./boardViews";
import { openNewStay } from "../navigation";

const MIN_WIDTH_FOR_BUTTONS = 860;
/** Below this, the title, the view switch and the menu fit one row only with a dense switch. */
const MIN_WIDTH_FOR_PADDED_SWITCH = 390;
/** That row's width with a dense switch: its padding and icons, and its text at font scale 1. */
const DENSE_ROW_WIDTH = { fixed: 150, text: 183 };

interface BoardHeaderProps extends Pick<BoardViewProps, "date" | "width" | "onSelectDate"> {
  view: BoardView;
  onSelectView: (view: BoardView) => void;
}

export function BoardHeader({
  date,
  width,
  view,
  onSelectDate,
  onSelectView,
}: BoardHeaderProps): ReactNode {
  const { DateTimeTrigger } = useRuntime().services;
  const access = useAccess();
  const today = useToday();
  const fontScale = useFontScale();
  const hasButtons = width >= MIN_WIDTH_FOR_BUTTONS * fontScale;
  const headerScale = Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  const isSwitchInline = width >= DENSE_ROW_WIDTH.fixed + DENSE_ROW_WIDTH.text * headerScale;
  const todayAction = {
    icon: CalendarClock,
    label: t("common.today"),
    onPress: () => onSelectDate(undefined),
  };
  const newStayAction = {
    icon: Plus,
    label: t("boarding.newStay"),
    onPress: () => openNewStay({ date }),
  };
  const registerAction = {
    icon: FileDown,
    label: t("register.title"),
    onPress: () => router.push("/register"),
  };
  const onSiteAction = {
    icon: ClipboardList,
    label: t("round.onSite.title"),
    onPress: () => router.push("/stays/on-site"),
  };
  const title = (
    <Text variant="tabHeader" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {t("boarding.boxes.title")}
    </Text>
  );
  const viewSwitch = (
    <SegmentedControl
      isCompact={isSwitchInline}
      isDense={width < MIN_WIDTH_FOR_PADDED_SWITCH * fontScale}
      label={t("boarding.board.view")}
      options={BOARD_VIEWS.map((value) => ({ value, label: t(`boarding.board.views.${value}`) }))}
      value={view}
      onChange={onSelectView}
    />
  );

  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-end gap-x-1.5 py-2 pl-5 pr-2 md:gap-x-2.5">
      <View className="grow items-start">
        {view === "round" ? (
          title
        ) : (
          <DateTimeTrigger
            mode="date"
            value={date}
            label={t("boarding.board.chooseDate")}
            onChange={onSelectDate}
          >
            <View className="min-h-11 justify-center">
              {title}
              <View className="flex-row items-center gap-0.5">
                <Text
                  variant="label"
                  color="accentText"
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {formatDate(date, "shortMonthYear")}
                </Text>
                <Icon icon={ChevronDown} color="accentText" size={14} />
              </View>
            </View>
          </DateTimeTrigger>
        )}
      </View>
      {hasButtons && date !== today && <TextButton {...todayAction} className="mr-0" />}
      {isSwitchInline && viewSwitch}
      {hasButtons && access.register && (
        <Button {...registerAction} size="small" variant="secondary" />
      )}
      {hasButtons && <Button {...newStayAction} size="small" />}
      {(!hasButtons || access.calendar || access.manager) && (
        <MenuButton
          title={t("boarding.boxes.title")}
          actions={[
            ...(hasButtons
              ? []
              : [newStayAction, date !== today && todayAction, access.register && registerAction]),
            access.calendar && onSiteAction,
            access.manager && {
              icon: Settings,
              label: t("boarding.board.settings"),
              onPress: () => router.push("/settings/boxes"),
            },
          ]}
        />
      )}
      {!isSwitchInline && <View className="w-full pr-3 pt-1">{viewSwitch}</View>}
    </View>
  );
}
