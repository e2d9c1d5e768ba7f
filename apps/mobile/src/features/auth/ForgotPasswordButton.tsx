import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { TextButton } from "@/components/ui/TextButton";

export function ForgotPasswordButton({ email }: { email: string }): ReactNode {
  return (
    <TextButton
      label={t("auth.forgotPassword")}
      className="self-end"
      onPress={() => router.push({ pathname: "/reset-password", params: { email } })}
    />
  );
}
