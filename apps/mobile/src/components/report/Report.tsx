import { REPORT_WINDOWS } from '@catkin/core/report/history';
import { useEffect, type ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily, useSelectedProfile } from '../../hooks/use-family';
import { useIsEntitled, useReport, useReportWindow } from '../../hooks/use-report';
import { historyText } from '../../i18n/logging';
import { purchaseText } from '../../i18n/purchases';
import { reportText } from '../../i18n/report';
import { exportText } from '../../i18n/settings';
import { shareHandout } from '../../services/handout/handout';
import { announce } from '../../store/overlay-store';
import { Card } from '../kit/Card';
import { GlyphButton } from '../kit/GlyphButton';
import { GlyphLine } from '../kit/GlyphLine';
import { BackHeader } from '../kit/Headers';
import { Row } from '../kit/Layout';
import { Page } from '../kit/Page';
import { Segmented } from '../kit/Segmented';
import { Words } from '../kit/Words';
import { PersonSwitch } from '../shell/PersonSwitch';
import { LockedReport } from './LockedReport';
import { OpenReport } from './OpenReport';

export function Report(): ReactElement {
  const account = useAccount();
  const { profiles, units } = useFamily();
  const profile = useSelectedProfile();
  const entitlement = useRemembered('entitlement');
  const isEntitled = useIsEntitled();
  const window = useReportWindow();
  const state = useReport(profile.id, window);
  const { report } = state;
  const standing = purchaseText.standing(entitlement, account.device.clock);
  const needsNotice = isEntitled ? entitlement?.status === 'grace' : Boolean(entitlement?.expiresAt);

  useEffect(() => void account.upkeep.chores.entitlement.run(), [account]);

  const header = (
    <BackHeader title={historyText.report(profile.name)}>
      {report?.findings && report.logs.length > 0 && (
        <GlyphButton
          icon="share-outline"
          label={reportText.share}
          edge="end"
          onPress={() =>
            shareHandout(account, { report, profile, units }).catch(() => announce(exportText.failed))
          }
        />
      )}
    </BackHeader>
  );
  return (
    <Page header={header}>
      {(isEntitled || profiles.length > 1) && (
        <Row wrap spread>
          <PersonSwitch />
          {isEntitled && (
            <Segmented
              label={reportText.period}
              options={REPORT_WINDOWS}
              value={window}
              nameOf={reportText.days}
              onChange={(reportWindow) => account.selection.setState({ reportWindow })}
            />
          )}
        </Row>
      )}
      {needsNotice && (
        <Card>
          <GlyphLine icon="information-circle-outline">{standing}</GlyphLine>
        </Card>
      )}
      {isEntitled ? (
        <OpenReport key={profile.id} state={state} profile={profile} />
      ) : (
        <LockedReport profile={profile} />
      )}
      {isEntitled && !needsNotice && <Words variant="small">{standing}</Words>}
    </Page>
  );
}
