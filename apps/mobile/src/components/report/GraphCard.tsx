import type { Factor } from '@catkin/core/air/factors';
import { factorsToGraph, graphOf } from '@catkin/core/report/graph';
import type { TriggerReport } from '@catkin/core/report/report';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useFamily } from '../../hooks/use-family';
import { usePalette } from '../../hooks/use-palette';
import { measure, shortName } from '../../i18n/air';
import { dateText } from '../../i18n/dates';
import { reportText } from '../../i18n/report';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';
import { Legend } from './Legend';
import { CHART_HEIGHT_PT, SymptomChart } from './SymptomChart';

function DayTable({ report, factor }: { report: TriggerReport; factor: Factor | null }): ReactElement {
  const { units } = useFamily();
  return (
    <Column gap="xs" role="list">
      {[...report.days].reverse().map(({ date, severity, air }) => {
        const mean = (factor && air?.[factor]) ?? null;
        return (
          <Row key={date} accessible role="listitem">
            <Words variant="small" fill>
              {dateText.dayMonth(date)}
            </Words>
            <Words variant={severity ? 'label' : 'small'} fill>
              {reportText.daySeverity(severity)}
            </Words>
            {factor && (
              <Words variant="small" style={{ flex: 1.4, textAlign: 'right' }}>
                {mean === null ? reportText.noData : measure(factor, mean, units)}
              </Words>
            )}
          </Row>
        );
      })}
    </Column>
  );
}

export function GraphCard({ report }: { report: TriggerReport }): ReactElement {
  const { accent, bands } = usePalette();
  const { units } = useFamily();
  const [chosen, setChosen] = useState<Factor | null>(null);
  const [width, setWidth] = useState(0);
  const [hasTable, setHasTable] = useState(false);
  const factors = factorsToGraph(report);
  const factor = factors.find((each) => each === chosen) ?? factors[0] ?? null;
  const graph = graphOf(report, factor);
  const summary = reportText.graphSummary(report.days);
  const backdrop =
    factor && graph.factorPeak !== null
      ? [
          {
            color: bands[3].mark,
            label: reportText.dailyMean(shortName(factor), measure(factor, graph.factorPeak, units)),
          },
        ]
      : [];

  return (
    <Card title={reportText.graph(factor)}>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height: CHART_HEIGHT_PT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <SymptomChart graph={graph} width={width} />}
      </View>
      <Legend entries={[{ color: accent, label: reportText.severity }, ...backdrop]} />
      <Words variant="small">{summary}</Words>
      {factors.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row role="radiogroup" aria-label={reportText.behind}>
            {factors.map((each) => (
              <Chip
                key={each}
                label={shortName(each)}
                selected={each === factor}
                onPress={() => setChosen(each)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
      <Button
        kind="link"
        label={hasTable ? reportText.hideTable : reportText.showTable}
        onPress={() => setHasTable(!hasTable)}
      />
      {hasTable && <DayTable report={report} factor={factor} />}
    </Card>
  );
}
