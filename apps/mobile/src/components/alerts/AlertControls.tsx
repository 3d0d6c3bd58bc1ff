import { levelsThatAlert } from '@catkin/core/alerts/alert';
import { THRESHOLDS, type Threshold } from '@catkin/core/alerts/settings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useOutlook } from '../../hooks/use-outlook';
import { absenceText } from '../../i18n/air';
import { alertSettingsText as text, alertText } from '../../i18n/alerts';
import { dateText } from '../../i18n/dates';
import { changeAlertSettings } from '../../services/household';
import { Row } from '../kit/Layout';
import { Placeholder } from '../kit/Placeholder';
import { ActionRow, PlainRow, RowGroup, SwitchRow } from '../kit/Rows';
import { Segmented } from '../kit/Segmented';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';

/** Which of the coming days would alert. */
function Preview(): ReactElement {
  const { home, alertSettings } = useFamily();
  const { outlook, isLoading } = useOutlook(home);
  if (isLoading) return <Placeholder heights={[140]} />;
  if (!outlook || outlook.failed.includes('air')) return <Words ink="secondary">{absenceText.down}</Words>;
  return (
    <>
      {outlook.days.map((day) => {
        const levels = levelsThatAlert(day, alertSettings);
        const isPartlyUnknown =
          day.pollutionIndex === null || (day.pollenIndex === null && outlook.today.pollenIndex !== null);
        return (
          <Row key={day.date} style={{ minHeight: 24 }}>
            <Words>{dateText.brief(day.date)}</Words>
            <Row gap="xs" fill wrap style={{ justifyContent: 'flex-end' }}>
              {levels.map(({ type, band }) => (
                <Tag key={type} look={band} text={`${alertText.typeName[type]} ${band}`} />
              ))}
              {levels.length === 0 && (
                <Words variant="small">{isPartlyUnknown ? text.quietSoFar : text.quiet}</Words>
              )}
            </Row>
          </Row>
        );
      })}
    </>
  );
}

export function AlertControls(): ReactElement {
  const account = useAccount();
  const { home, alertSettings } = useFamily();
  // One threshold serves all three, though a report can offer to lower one type's.
  const threshold = Math.max(...alertSettings.map((setting) => setting.threshold)) as Threshold;
  return (
    <RowGroup heading={text.alerts}>
      <PlainRow>
        <Words ink="secondary">{text.alertsFor(home.name)}</Words>
      </PlainRow>
      {alertSettings.map((setting) => (
        <SwitchRow
          key={setting.type}
          label={text.toggle(alertText.typeName[setting.type])}
          detail={
            setting.threshold < threshold ? text.ownThreshold(setting.threshold) : text.typeHint[setting.type]
          }
          value={setting.enabled}
          onChange={(enabled) => changeAlertSettings(account, [{ ...setting, enabled }])}
        />
      ))}
      <PlainRow>
        <Words variant="strong">{text.threshold}</Words>
        <Segmented
          fill
          label={text.threshold}
          options={THRESHOLDS}
          value={threshold}
          nameOf={String}
          onChange={(band) =>
            changeAlertSettings(
              account,
              alertSettings.map((setting) => ({ ...setting, threshold: band })),
            )
          }
        />
        <Words variant="small">{text.thresholdMeaning(threshold)}</Words>
      </PlainRow>
      <PlainRow>
        <Words variant="strong">{text.preview}</Words>
        <Preview />
      </PlainRow>
      <ActionRow icon="list-outline" label={alertText.recent} onPress={() => router.navigate('/alerts')} />
    </RowGroup>
  );
}
