import { replaceLogo } from "@faunaday/shared/api/organisations";
import { t } from "@faunaday/shared/i18n/translate";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Photo } from "@/components/ui/Photo";
import { Text } from "@/components/ui/Text";
import { BusinessIcon } from "@/features/organisations/BusinessIcon";
import { showError, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { useActiveOrganisation, useIsOffline } from "@/stores/workspace";

/** Even an incompressible image of this size fits in a request body of 1 MB. */
const LOGO_SIDE_LENGTH = 432;

export function LogoCard(): ReactNode {
  const { services } = useRuntime();
  const { workspace, organisation } = useActiveOrganisation();
  const isOffline = useIsOffline();
  const { id, name, logoId } = organisation;
  const replacement = useMutation({
    mutationFn: async (uri: string | null) => {
      const content = uri && (await services.encodePng(uri, LOGO_SIDE_LENGTH));
      await replaceLogo(workspace.http, id, { content });
      await workspace.syncRecords();
    },
    onSuccess: (_result, uri) =>
      showSnackbar(t(uri ? "documents.logo.saved" : "documents.logo.removed")),
    onError: (error) => void showError(error),
  });

  async function pickLogo(): Promise<void> {
    const [file] = await services.pickMedia({ source: "library", isSinglePhoto: true });
    if (file) replacement.mutate(file.uri);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {logoId ? (
          <View className="h-16 w-16 overflow-hidden rounded-input border border-border bg-white">
            <Photo
              uri={`${services.apiUrl}/organisations/${id}/logo?version=${logoId}`}
              label={t("documents.logo.title")}
              contentFit="contain"
            />
          </View>
        ) : (
          <BusinessIcon organisation={organisation} />
        )}
        <View className="flex-1">
          <Text variant="title">{name}</Text>
          <Text variant="secondary">{t("documents.letterhead.hint")}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(logoId ? "documents.logo.change" : "documents.logo.add")}
          variant="secondary"
          size="small"
          className="grow"
          isLoading={replacement.isPending}
          isDisabled={isOffline}
          onPress={() => pickLogo().catch(showError)}
        />
        {logoId !== null && (
          <Button
            label={t("documents.logo.remove")}
            variant="secondary"
            size="small"
            isDisabled={isOffline || replacement.isPending}
            onPress={() => replacement.mutate(null)}
          />
        )}
      </View>
      {isOffline && <Text variant="secondary">{t("common.needsConnection")}</Text>}
    </Card>
  );
}
