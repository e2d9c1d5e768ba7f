import { range } from "es-toolkit";
import { Fragment, useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";

import { useColors } from "@/theme/useColors";

import { Text } from "./Text";

const PLOT_INSET = 8;
/** Above this point count, the markers would overlap. */
const MAX_MARKER_COUNT = 24;

export interface LineStyle {
  color: string;
  dashes?: string;
  /** For a colour that is close to the card's. */
  hasOutline?: boolean;
}

interface ChartLine extends LineStyle {
  id: string;
  /** Both coordinates run from 0 to 1, from the top left corner. */
  points: readonly { x: number; y: number }[];
}

interface LineChartProps {
  /** Describes the chart to a screen reader. */
  label: string;
  height: number;
  lines: readonly ChartLine[];
  /** Evenly spaced from the left. */
  xLabels: readonly string[];
  /** Evenly spaced from the top, each beside a grid line. */
  yLabels: readonly string[];
}

/** An SVG element. points has the format of a polyline's attribute. */
export function LineStroke({ line, points }: { line: LineStyle; points: string }): ReactNode {
  const colors = useColors();
  const shape = { points, fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      {line.hasOutline && <Polyline {...shape} stroke={colors.outline} strokeWidth={4.5} />}
      <Polyline {...shape} stroke={line.color} strokeDasharray={line.dashes} strokeWidth={2.5} />
    </>
  );
}

function LinePlot({ height, lines, yLabels }: LineChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  function scalePosition(share: number, length: number): number {
    return PLOT_INSET + share * (length - 2 * PLOT_INSET);
  }

  function renderLine(line: ChartLine): ReactNode {
    const points = line.points.map(({ x, y }) => ({
      x: scalePosition(x, width),
      y: scalePosition(y, height),
    }));
    const markers = points.length * lines.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
    return (
      <Fragment key={line.id}>
        <LineStroke line={line} points={points.map(({ x, y }) => `${x},${y}`).join(" ")} />
        {markers.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4.5}
            fill={line.color}
            stroke={line.hasOutline ? colors.outline : colors.surface}
            strokeWidth={2}
          />
        ))}
      </Fragment>
    );
  }

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        {range(yLabels.length).map((index) => {
          const y = scalePosition(yLabels.length > 1 ? index / (yLabels.length - 1) : 0.5, height);
          return <Line key={index} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
        })}
        {width > 0 && lines.map(renderLine)}
      </Svg>
    </View>
  );
}

function AxisLabels({
  labels,
  className,
}: {
  labels: readonly string[];
  className: string;
}): ReactNode {
  return (
    <View className={`${className} ${labels.length > 1 ? "justify-between" : "justify-center"}`}>
      {labels.map((label, index) => (
        <Text key={index} variant="meta" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      ))}
    </View>
  );
}

export function LineChart(props: LineChartProps): ReactNode {
  const { label, height, xLabels, yLabels } = props;
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      <View style={{ height }}>
        <AxisLabels labels={yLabels} className="flex-1 items-end" />
      </View>
      <View className="flex-1">
        <LinePlot {...props} />
        <AxisLabels labels={xLabels} className="flex-row" />
      </View>
    </View>
  );
}
