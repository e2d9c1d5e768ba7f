import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { TextButton } from "@/components/ui/TextButton";

import { useOpenPrivacyPolicy } from "./useOpenPrivacyPolicy";

export function PrivacyPolicyButton(): ReactNode {
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <TextButton
      label={t("auth.privacyPolicy")}
      className="self-center"
      onPress={openPrivacyPolicy}
    />
  );
}
