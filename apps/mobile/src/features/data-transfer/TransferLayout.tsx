import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { contentWidth, spacing } from "@/theme/tokens";

interface TransferLayoutProps extends PropsWithChildren {
  header: ReactNode;
  /** Pinned above the buttons, so that a result or an error is always visible. */
  notice?: ReactNode;
  buttons?: ReactNode;
  /** Pass false when children include a RecordList. */
  isScrollable?: boolean;
}

const FORM_STYLE = { maxWidth: contentWidth.form };
// Screen supplies the horizontal padding that contentWidth.form includes.
const COLUMN_STYLE = { maxWidth: contentWidth.form - 2 * spacing.screenHorizontal };

export function TransferLayout({
  header,
  notice,
  buttons,
  isScrollable = true,
  children,
}: TransferLayoutProps): ReactNode {
  const footer = buttons ? (
    <>
      {notice ? (
        <View className="w-full self-center px-5 py-2" style={FORM_STYLE}>
          {notice}
        </View>
      ) : null}
      <ActionBar>{buttons}</ActionBar>
    </>
  ) : undefined;

  return (
    <Screen isContentFocusable isScrollable={isScrollable} header={header} footer={footer}>
      <View
        className={`w-full self-center ${isScrollable ? "grow gap-cardGap" : "flex-1"}`}
        style={isScrollable ? COLUMN_STYLE : FORM_STYLE}
      >
        {children}
      </View>
    </Screen>
  );
}
