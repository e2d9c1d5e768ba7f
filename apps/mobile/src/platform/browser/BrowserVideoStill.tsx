import type { CSSProperties, ReactNode } from "react";

const STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
  pointerEvents: "none",
};

export function BrowserVideoStill({ uri }: { uri: string }): ReactNode {
  // Safari draws no frame of a paused video unless the URL has a start time.
  return (
    <video aria-hidden muted playsInline preload="metadata" src={`${uri}#t=0.001`} style={STYLE} />
  );
}
