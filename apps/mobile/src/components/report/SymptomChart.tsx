import type { SymptomGraph } from '@catkin/core/report/graph';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { FONT } from '../../constants/type-scale';
import { usePalette } from '../../hooks/use-palette';
import { dateText } from '../../i18n/dates';

export const CHART_HEIGHT_PT = 140;
const PADDING_PT = { top: 8, right: 4, bottom: 24, left: 28 };
const DAY_ANCHORS = ['start', 'middle', 'end'] as const;

export function SymptomChart({ graph, width }: { graph: SymptomGraph; width: number }): ReactElement {
  const { accent, bands, hairline, secondary } = usePalette();
  const { points, severityTicks, dayTicks } = graph;
  const domain = {
    x: [0, points.length - 1] as [number, number],
    y: [0, severityTicks[2]] as [number, number],
  };
  const frame = { standalone: false, width, height: CHART_HEIGHT_PT, padding: PADDING_PT, domain };
  const labels = { fill: secondary, fontFamily: FONT.regular, fontSize: 12, padding: 6 };
  const known = points.filter(({ severity }) => severity !== null);
  return (
    <Svg width={width} height={CHART_HEIGHT_PT} aria-hidden>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        tickValues={severityTicks}
        style={{ axis: { stroke: 'none' }, grid: { stroke: hairline }, tickLabels: labels }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        tickValues={dayTicks.map(({ x }) => x)}
        tickFormat={dayTicks.map(({ date }) => dateText.dayMonth(date))}
        style={{
          axis: { stroke: 'none' },
          tickLabels: { ...labels, textAnchor: ({ index }) => DAY_ANCHORS[Number(index)] ?? 'middle' },
        }}
      />
      {graph.factorPeak !== null && (
        <VictoryArea
          {...frame}
          data={points}
          y="backdrop"
          style={{ data: { fill: bands[3].fill, stroke: bands[3].mark, strokeWidth: 1 } }}
        />
      )}
      <VictoryLine
        {...frame}
        data={points}
        y="severity"
        style={{ data: { stroke: accent, strokeWidth: 2, strokeLinejoin: 'round' } }}
      />
      {/* A day between two gaps has no line, so every known day gets a dot. */}
      <VictoryScatter
        {...frame}
        data={known}
        y="severity"
        size={points.length > 31 ? 1.75 : 3}
        style={{ data: { fill: accent } }}
      />
    </Svg>
  );
}
