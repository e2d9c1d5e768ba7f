import { t } from "@faunaday/shared/i18n/translate";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useRef, type PropsWithChildren, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "./confirmDiscard";
import { FormScrollView } from "./FormScrollView";
import { SubmitFormContext } from "./SubmitFormContext";
import { useFormDraft } from "./useFormDraft";
import { useFormSubmit } from "./useFormSubmit";
import type { SchemaForm } from "./useSchemaForm";
import { ActionBar } from "../layout/ActionBar";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { useAnnouncement } from "../ui/useAnnouncement";

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: SchemaForm<Input, Output>;
  /** Saves and then navigates away. It resolves false if the user cancelled and the form stays. */
  onSubmit: (values: Output) => Promise<false | void>;
  /** Where unsaved input is stored on the device. Omit it for a form that holds a password. */
  draftKey?: string;
  submitLabel?: string;
  /** Disables the submit button, and says why. */
  disabledReason?: string;
  /** Shown beside the submit button. */
  summary?: ReactNode;
  headerAction?: ReactNode;
}

/** A full-screen form: keyboard handling, drafts, failures, and a question before discarding. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  draftKey,
  submitLabel = t("common.save"),
  disabledReason,
  summary,
  headerAction,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { isRestored, clearDraft } = useFormDraft(form, draftKey);
  // True from the start of a save, so that neither its navigation nor a second tap is treated as new.
  const isSavedRef = useRef(false);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    let isSaved = false;
    try {
      isSaved = (await onSubmit(values)) !== false;
    } finally {
      isSavedRef.current = isSaved;
    }
    if (isSaved) clearDraft();
  });

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isSavedRef.current) {
      if (!(await confirmDiscard())) return;
      clearDraft();
    }
    navigation.dispatch(data.action);
  });

  function discardDraft(): void {
    clearDraft();
    form.reset();
  }

  const statusMessage =
    disabledReason ??
    errorMessage ??
    (Object.keys(errors).length > 0 ? t("validation.checkFields") : undefined);
  useAnnouncement(statusMessage);

  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      {statusMessage !== undefined && (
        <View className="bg-dangerSoft px-5 py-2">
          <Text role="alert" variant="label" color="dangerText" className="text-center">
            {statusMessage}
          </Text>
        </View>
      )}
      <ActionBar>
        {summary ? <View className="flex-[2]">{summary}</View> : null}
        <Button
          label={submitLabel}
          className="flex-[3]"
          isLoading={isSubmitting}
          isDisabled={disabledReason !== undefined}
          onPress={submitForm}
        />
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={title} isForm>
          {headerAction}
        </ScreenHeader>
      }
      footer={footer}
      isScrollable={false}
    >
      <FormScrollView>
        {isRestored && (
          <Notice tone="accent" icon={Undo2} title={t("common.draftRestored")}>
            <TextButton
              label={t("common.startAgain")}
              className="self-end"
              onPress={discardDraft}
            />
          </Notice>
        )}
        <SubmitFormContext value={disabledReason === undefined ? submitForm : undefined}>
          {children}
        </SubmitFormContext>
      </FormScrollView>
    </Screen>
  );
}
