import { t } from "@faunaday/shared/i18n/translate";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Card } from "@/components/ui/Card";
import { Shortcut, ShortcutRow } from "@/components/ui/Shortcut";
import { Text } from "@/components/ui/Text";
import { reportOutcome, showSnackbar } from "@/stores/feedback";
import { useRuntime } from "@/stores/runtime";
import { palettes } from "@/theme/tokens";

import { copyBookingUrl, useBookingUrl } from "../bookingUrl";

const QR_CODE_SIZE = 176;
const QR_CODE_MARGIN = 20;

export function BookingShareCard(): ReactNode {
  const { services } = useRuntime();
  const bookingUrl = useBookingUrl();

  async function shareLink(): Promise<void> {
    if ((await services.shareText(bookingUrl)) === "copied")
      showSnackbar(t("onlineBooking.linkCopied"));
  }

  return (
    <>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t("onlineBooking.settings.qrCode")}
          className="self-center overflow-hidden rounded-input"
        >
          {/* Dark on light in both themes, because some scanners cannot read an inverted code. */}
          <QRCode
            value={bookingUrl}
            size={QR_CODE_SIZE}
            quietZone={QR_CODE_MARGIN}
            color={palettes.light.heading}
            backgroundColor={palettes.light.surface}
          />
        </View>
        <Text variant="label" selectable className="text-center">
          {bookingUrl}
        </Text>
      </Card>
      <ShortcutRow>
        <Shortcut label={t("common.copy")} icon={Copy} onPress={() => copyBookingUrl(bookingUrl)} />
        <Shortcut
          label={t("common.share")}
          icon={Share2}
          onPress={() => reportOutcome(shareLink())}
        />
        <Shortcut
          label={t("onlineBooking.settings.preview")}
          icon={Eye}
          onPress={() => reportOutcome(services.openPage(Promise.resolve(bookingUrl)))}
        />
      </ShortcutRow>
    </>
  );
}
