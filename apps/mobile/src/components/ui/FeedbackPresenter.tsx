import { t } from "@faunaday/shared/i18n/translate";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { useFeedback } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { contentWidth, fixedColors, radius } from "@/theme/tokens";

import { Button } from "./Button";
import { acceptPress } from "./doubleTap";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useBreakpoints } from "../layout/useBreakpoints";

const SNACKBAR_DURATION_MS = 2500;
const SNACKBAR_WITH_ACTION_DURATION_MS = 5000;
const BOTTOM_BAR_CLEARANCE = 80;

function ActiveDialog(): ReactNode {
  const { Overlay, playHaptic } = useRuntime().services;
  const dialog = useFeedback((state) => state.dialogs[0]);

  useEffect(() => {
    if (dialog?.isError) playHaptic("error");
  }, [dialog, playHaptic]);

  if (!dialog) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive,
    resolveChoice,
  } = dialog;
  return (
    <Overlay label={title} onDismiss={() => resolveChoice(false)}>
      <View
        className="flex-1 items-center justify-center px-7 py-16"
        style={{ backgroundColor: fixedColors.scrim }}
      >
        <View className="w-full max-w-sm shrink gap-2.5 rounded-card border border-border bg-surface p-5">
          <Text variant="header" role="heading">
            {title}
          </Text>
          {message ? (
            <ScrollView className="mb-2 grow-0">
              <Text>{message}</Text>
            </ScrollView>
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => resolveChoice(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => resolveChoice(false)} />
          )}
        </View>
      </View>
    </Overlay>
  );
}

function dismissSnackbar(): void {
  useFeedback.setState({ snackbar: undefined });
}

function ActiveSnackbar(): ReactNode {
  const snackbar = useFeedback((state) => state.snackbar);
  const { services } = useRuntime();
  const { hasSideRail } = useBreakpoints();
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (snackbar) services.playHaptic("success");
  }, [snackbar, services]);

  if (!snackbar) return null;
  const { action, onUndo } = snackbar;
  return (
    <View pointerEvents={action ? "box-none" : "none"} className="absolute inset-0">
      <Snackbar
        key={snackbar.message}
        visible
        action={
          action && {
            label: action.label,
            // The snackbar can appear where the button that caused it was.
            onPress: (event) => acceptPress(event) && action.onPress(),
          }
        }
        duration={action ? SNACKBAR_WITH_ACTION_DURATION_MS : SNACKBAR_DURATION_MS}
        style={{ borderRadius: radius.input }}
        wrapperStyle={{
          bottom: BOTTOM_BAR_CLEARANCE,
          maxWidth: contentWidth.form,
          alignSelf: "center",
          paddingLeft: 12,
          paddingRight: hasSideRail ? 12 : FLOATING_BUTTON_CLEARANCE,
        }}
        icon={({ color, size }) => <Undo2 aria-hidden color={color} size={size} />}
        iconAccessibilityLabel={t("common.undo")}
        onIconPress={
          onUndo &&
          (() => {
            dismissSnackbar();
            onUndo();
          })
        }
        onDismiss={dismissSnackbar}
      >
        {snackbar.message}
      </Snackbar>
    </View>
  );
}

export function FeedbackPresenter(): ReactNode {
  return (
    <>
      <ActiveSnackbar />
      <ActiveDialog />
    </>
  );
}
