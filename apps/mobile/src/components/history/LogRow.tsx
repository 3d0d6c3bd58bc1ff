import { aqiBand, rankPollens } from '@catkin/core/air/bands';
import type { EnvSnapshot } from '@catkin/core/air/readings';
import type { LogWithAir } from '@catkin/core/diary/log';
import { timeOfMoment } from '@catkin/core/time/local-time';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { historyText, logText } from '../../i18n/logging';
import { symptomName } from '../../i18n/symptoms';
import { Card } from '../kit/Card';
import { Glyph } from '../kit/Glyph';
import { GlyphLine } from '../kit/GlyphLine';
import { Column, Row } from '../kit/Layout';
import { LevelTag } from '../kit/LevelTag';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';

function AirThen({ snapshot }: { snapshot: EnvSnapshot | null }): ReactElement {
  if (!snapshot || snapshot.pending.includes('air'))
    return <Tag look="absent" text={historyText.airToCome} />;
  const pollen = rankPollens(snapshot.pollen)[0]?.band ?? null;
  const pollution = aqiBand(snapshot.aqi);
  if (pollen === null && pollution === null) return <Tag look="absent" text={historyText.noAir} />;
  return (
    <>
      {pollen !== null && <LevelTag named kind="pollen" band={pollen} />}
      {pollution !== null && <LevelTag named kind="pollution" band={pollution} />}
    </>
  );
}

export const LogRow = memo(function LogRow({ log, snapshot }: LogWithAir): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/log/${log.id}`)}>
      <Row style={{ alignItems: 'flex-start' }}>
        <Column gap="none" fill>
          {log.entries.map(({ type, severity }) => (
            <Words key={type} variant="strong">
              {symptomName[type]} <Words variant="small">{logText.severity(severity)}</Words>
            </Words>
          ))}
        </Column>
        <Row gap="xs">
          <Words ink="secondary">{timeOfMoment(log)}</Words>
          <Glyph name="chevron-forward" size={18} ink="secondary" />
        </Row>
      </Row>
      {log.note ? (
        <Words variant="small" numberOfLines={2}>
          {log.note}
        </Words>
      ) : null}
      <Row wrap>
        <AirThen snapshot={snapshot} />
        {log.source === 'notification' && (
          <GlyphLine small icon="notifications-outline">
            {historyText.fromNotification}
          </GlyphLine>
        )}
      </Row>
    </Card>
  );
});
