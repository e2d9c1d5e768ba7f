import { Image, type ImageContentFit, type ImageStyle } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

// A phone decodes an image at the size of its view. A larger view that is scaled down keeps detail
// for zooming, without the unbounded bitmap of allowDownscaling={false}, which can crash Android.
const OVERSAMPLED_STYLE: ImageStyle = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
  transform: [{ scale: 0.5 }],
};

interface PhotoProps {
  /** A file on the device. */
  uri: string;
  /** Omit it when the control around the photo has a label. */
  label?: string;
  contentFit?: ImageContentFit;
  isZoomable?: boolean;
  onLoad?: () => void;
}

/** Fills its parent. */
export function Photo({
  uri,
  label = "",
  contentFit = "cover",
  isZoomable,
  onLoad,
}: PhotoProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible={label !== ""}
      accessibilityLabel={label}
      contentFit={contentFit}
      // A copy in the library's disk cache would outlive a sign-out.
      cachePolicy="memory"
      draggable={false}
      onLoad={onLoad}
      style={isZoomable ? OVERSAMPLED_STYLE : StyleSheet.absoluteFill}
    />
  );
}
