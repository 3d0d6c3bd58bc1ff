import type { Profile } from '@catkin/core/account/account';
import { adviceAgainst } from '@catkin/core/advice/choice';
import type { Verdict } from '@catkin/core/report/analysis/findings';
import type { TriggerReport } from '@catkin/core/report/report';
import { symptomsWithTrigger } from '@catkin/core/report/symptom-counts';
import { thresholdOfferFor } from '@catkin/core/report/threshold-offer';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAdviceLibrary } from '../../hooks/use-advice';
import { useFamily } from '../../hooks/use-family';
import { reportText } from '../../i18n/report';
import { symptomName } from '../../i18n/symptoms';
import { changeAlertSettings } from '../../services/household';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Column } from '../kit/Layout';
import { Words } from '../kit/Words';
import { AdviceWords } from '../today/AdviceCard';

const ADVICE_COUNT = 2;

interface VerdictProps {
  report: TriggerReport;
  verdict: Verdict;
}

export function LinkedSymptomsCard({ report, verdict }: VerdictProps): ReactElement {
  const linked = symptomsWithTrigger(report, verdict);
  return (
    <Card title={reportText.linked(verdict)}>
      {linked.length === 0 && <Words ink="secondary">{reportText.noneLinked}</Words>}
      {linked.map((symptom) => (
        <Column key={symptom.type} gap="none" accessible>
          <Words>{symptomName[symptom.type]}</Words>
          <Words variant="small">{reportText.linkedDays(symptom, verdict)}</Words>
        </Column>
      ))}
    </Card>
  );
}

export function ThresholdOfferCard({
  report,
  verdict,
  name,
}: VerdictProps & { name: string }): ReactElement | null {
  const account = useAccount();
  const { alertSettings } = useFamily();
  const offer = thresholdOfferFor(
    verdict,
    report.days.flatMap(({ air }) => air ?? []),
    alertSettings,
  );
  if (!offer) return null;

  const lower = async (): Promise<void> => {
    await changeAlertSettings(account, [offer.setting]);
    announce(reportText.offer.done, () => changeAlertSettings(account, alertSettings));
  };
  return (
    <Card title={reportText.offer.title}>
      <Words>{reportText.offer.body(offer, name)}</Words>
      <Button
        kind="secondary"
        icon="notifications-outline"
        label={reportText.offer.action(offer)}
        onPress={lower}
      />
    </Card>
  );
}

export function WhatToDoCard({ verdict, profile }: { verdict: Verdict; profile: Profile }): ReactElement {
  const advice = adviceAgainst(useAdviceLibrary(), verdict, profile.hasAsthma).slice(0, ADVICE_COUNT);
  return (
    <Card tinted title={reportText.whatToDo}>
      <Column gap="md">
        <Words>{reportText.askDoctor}</Words>
        {advice.map((item) => (
          <AdviceWords key={item.id} advice={item} />
        ))}
      </Column>
    </Card>
  );
}
