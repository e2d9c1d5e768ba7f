import type { TextStyle } from "react-native";

import { fonts, fontSize, type ColorName } from "./tokens";

interface TextVariantDefinition {
  style: TextStyle;
  color: ColorName;
}

function defineVariant(size: number, fontFamily: string, color: ColorName): TextVariantDefinition {
  return { style: { fontFamily, fontSize: size, lineHeight: Math.round(size * 1.35) }, color };
}

export const TEXT_VARIANTS = {
  amount: defineVariant(fontSize.amount, fonts.extraBold, "heading"),
  display: defineVariant(fontSize.display, fonts.extraBold, "heading"),
  metric: defineVariant(fontSize.metric, fonts.extraBold, "heading"),
  tabHeader: defineVariant(fontSize.tabHeader, fonts.extraBold, "heading"),
  header: defineVariant(fontSize.header, fonts.extraBold, "heading"),
  section: defineVariant(fontSize.section, fonts.extraBold, "heading"),
  title: defineVariant(fontSize.body, fonts.extraBold, "heading"),
  smallTitle: defineVariant(fontSize.secondary, fonts.extraBold, "heading"),
  body: defineVariant(fontSize.body, fonts.regular, "text"),
  secondary: defineVariant(fontSize.secondary, fonts.regular, "textMuted"),
  label: defineVariant(fontSize.secondary, fonts.bold, "textMuted"),
  meta: defineVariant(fontSize.meta, fonts.regular, "textMuted"),
  badge: defineVariant(fontSize.meta, fonts.bold, "text"),
  tab: defineVariant(fontSize.tab, fonts.bold, "textMuted"),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
