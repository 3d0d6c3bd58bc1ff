import type { LogWithAir } from '@catkin/core/diary/log';
import { timeOfMoment } from '@catkin/core/time/local-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useLocalDate } from '../../hooks/use-now';
import { dateText } from '../../i18n/dates';
import { historyText, logDetailText, logText } from '../../i18n/logging';
import { symptomName } from '../../i18n/symptoms';
import { removeLog } from '../../services/logging';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { BackHeader, goBack } from '../kit/Headers';
import { Column, Row } from '../kit/Layout';
import { Page } from '../kit/Page';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';
import { SnapshotCards } from './SnapshotCards';

export function LogDetail({ log, snapshot }: LogWithAir): ReactElement {
  const account = useAccount();
  const today = useLocalDate();
  const person = useFamily().profiles.find(({ id }) => id === log.profileId);

  async function remove(): Promise<void> {
    const undo = await removeLog(account, log.id);
    goBack();
    announce(logDetailText.removed, undo);
  }

  const footer = (
    <Row>
      <Column fill>
        <Button
          kind="secondary"
          icon="create-outline"
          label={logDetailText.edit}
          onPress={() => router.navigate(`/log/${log.id}/edit`)}
        />
      </Column>
      <Column fill>
        <Button kind="danger" icon="trash-outline" label={logDetailText.remove} onPress={remove} />
      </Column>
    </Row>
  );
  return (
    <Page
      header={<BackHeader title={person ? logDetailText.title(person.name) : logDetailText.untitled} />}
      footer={footer}
    >
      <Card>
        <Words
          variant="heading"
          level={2}
        >{`${dateText.relative(log.localDate, today)}, ${timeOfMoment(log)}`}</Words>
        <Row gap="md" wrap>
          <GlyphLine small icon="location-outline">
            {log.place.name}
          </GlyphLine>
          {log.source === 'notification' && (
            <GlyphLine small icon="notifications-outline">
              {historyText.fromNotification}
            </GlyphLine>
          )}
        </Row>
        {log.entries.map(({ type, severity }) => (
          <Row key={type} wrap spread>
            <Words variant="strong">{symptomName[type]}</Words>
            <Tag look={severity === 3 ? 'solid' : 'tint'} text={logText.severity(severity)} />
          </Row>
        ))}
        {log.note ? <Words selectable>{log.note}</Words> : null}
      </Card>
      <SnapshotCards snapshot={snapshot} />
    </Page>
  );
}
