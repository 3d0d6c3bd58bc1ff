import { aqiBand } from '@catkin/core/air/bands';
import type { Exposure } from '@catkin/core/report/exposure';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/spacing';
import { usePalette } from '../../hooks/use-palette';
import { figure, measure, shortName } from '../../i18n/air';
import { reportText } from '../../i18n/report';
import { Card } from '../kit/Card';
import { Column, Row } from '../kit/Layout';
import { LevelLine } from '../kit/LevelLine';
import { LevelTag } from '../kit/LevelTag';
import { Words } from '../kit/Words';
import { Legend } from './Legend';

function Bar({ share, color }: { share: number; color: string }): ReactElement {
  return <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />;
}

export function ExposureCards({ exposure }: { exposure: readonly Exposure[] }): ReactElement {
  const { accent, edge } = usePalette();
  const compared = exposure.flatMap(({ area, ...rest }) => (area === null ? [] : [{ ...rest, area }]));
  return (
    <>
      <Card title={reportText.pollutants}>
        <Words variant="small">{exposure.length > 0 ? reportText.pollutantsBy : reportText.noExposure}</Words>
        {exposure.map(({ factor, subIndex }) => (
          <LevelLine key={factor} name={shortName(factor)} value={subIndex}>
            <LevelTag kind="pollution" band={aqiBand(subIndex)} />
          </LevelLine>
        ))}
      </Card>
      {compared.length > 0 && (
        <Card title={reportText.exposure}>
          {compared.map(({ factor, personal, area }) => {
            const most = Math.max(personal, area) || 1;
            return (
              <Column key={factor} gap="xs" accessible>
                <Row gap="xs" wrap spread>
                  <Words>{shortName(factor)}</Words>
                  <Words variant="small">
                    <Words variant="label" ink="accent">
                      {figure(personal)}
                    </Words>
                    {reportText.against(measure(factor, area, 'metric'))}
                  </Words>
                </Row>
                <Bar share={personal / most} color={accent} />
                <Bar share={area / most} color={edge} />
              </Column>
            );
          })}
          <Legend
            entries={[
              { color: accent, label: reportText.whenLogging },
              { color: edge, label: reportText.areaAverage },
            ]}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, minWidth: 7, borderRadius: RADIUS.round },
});
