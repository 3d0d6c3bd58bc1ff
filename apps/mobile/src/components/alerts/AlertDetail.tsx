import { momentOn, timeOfMoment } from '@catkin/core/time/local-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useLocalDate, useMinute } from '../../hooks/use-now';
import { useOutlook } from '../../hooks/use-outlook';
import { alertText } from '../../i18n/alerts';
import { dateText } from '../../i18n/dates';
import { factorNote } from '../../i18n/factor-notes';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { BackHeader } from '../kit/Headers';
import { Row } from '../kit/Layout';
import { LevelTag } from '../kit/LevelTag';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';
import { AdviceCard } from '../today/AdviceCard';

export function AlertDetail({ id }: { id: string }): ReactElement {
  const { device, selection } = useAccount();
  const { home } = useFamily();
  const credit = useOutlook(home).outlook?.credit;
  const today = useLocalDate();
  const now = useMinute();
  const alert = useRemembered('alerts').find((held) => held.alert.id === id)?.alert;
  if (!alert) {
    return (
      <Page header={<BackHeader title={alertText.untitled} />}>
        <Notice icon="notifications-off-outline" {...alertText.gone} />
      </Page>
    );
  }

  const forecast = momentOn(device.clock, Date.parse(alert.forecastAt));
  const seeDay = (): void => {
    selection.setState({ viewedPlace: null });
    router.navigate(`/day/${alert.date}`);
  };
  return (
    <Page header={<BackHeader title={alertText.heading(alertText.typeName[alert.type])} />}>
      <Card>
        <Row>
          <LevelTag named kind={alert.type === 'pollen' ? 'pollen' : 'pollution'} band={alert.band} />
        </Row>
        <Words variant="heading" level={2}>
          {alertText.summary(alert)}
        </Words>
        <GlyphLine
          small
          icon="location-outline"
        >{`${alert.placeName} · ${dateText.relative(alert.date, today)}`}</GlyphLine>
        {alert.cause && <Words>{factorNote[alert.cause]}</Words>}
        <Words variant="small">
          {alertText.forecastAt(dateText.on(forecast.localDate, today), timeOfMoment(forecast))}
          {credit ? ` · ${credit}` : null}
        </Words>
      </Card>
      <AdviceCard advice={alert.advice} />
      {Date.parse(alert.endsAt) > now && alert.placeName === home.name && (
        <Button kind="secondary" label={alertText.seeDay} onPress={seeDay} />
      )}
    </Page>
  );
}
