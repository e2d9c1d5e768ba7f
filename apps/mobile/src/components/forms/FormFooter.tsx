import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { FormSubmission } from "./useFormSubmit";
import { ActionBar } from "../layout/ActionBar";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

export interface FormFooterProps {
  submission: FormSubmission;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Disables the submit button, and is shown as the reason. */
  disabledReason?: string;
  /** Shown beside the submit button. */
  summary?: ReactNode;
}

/** The submit button, under any validation or submission error. It stays above the keyboard. */
export function FormFooter({
  submission: { submitForm, isSubmitting, hasInvalidFields, errorMessage },
  submitLabel = t("common.save"),
  isDestructive,
  disabledReason,
  summary,
}: FormFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const statusMessage =
    disabledReason ?? errorMessage ?? (hasInvalidFields ? t("validation.checkFields") : undefined);
  useAnnouncement(statusMessage);

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      {statusMessage !== undefined && (
        <View className="bg-dangerSoft px-5 py-2">
          <Text role="alert" variant="label" color="dangerText" className="text-center">
            {statusMessage}
          </Text>
        </View>
      )}
      <ActionBar>
        {summary ? <View className="min-w-[38%] max-w-[50%]">{summary}</View> : null}
        <Button
          label={submitLabel}
          variant={isDestructive ? "destructive" : "primary"}
          className="flex-1"
          isLoading={isSubmitting}
          isDisabled={disabledReason !== undefined}
          onPress={submitForm}
        />
      </ActionBar>
    </KeyboardStickyView>
  );
}
