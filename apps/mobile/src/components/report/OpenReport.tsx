import type { Profile } from '@catkin/core/account/account';
import type { ReactElement } from 'react';
import type { ReportState } from '../../hooks/use-report';
import { logText } from '../../i18n/logging';
import { reportText } from '../../i18n/report';
import { openQuickLog } from '../../store/overlay-store';
import { GlyphLine } from '../kit/GlyphLine';
import { Notice } from '../kit/Notice';
import { Placeholder } from '../kit/Placeholder';
import { Words } from '../kit/Words';
import { ExposureCards } from './ExposureCards';
import { CulpritCard, VerdictCard } from './FindingCards';
import { GraphCard } from './GraphCard';
import { LinkedSymptomsCard, ThresholdOfferCard, WhatToDoCard } from './NextStepCards';

export function OpenReport({ state, profile }: { state: ReportState; profile: Profile }): ReactElement {
  const { report, isUnreadable, isFetchingHistory, retry } = state;
  if (isUnreadable)
    return <Notice icon="alert-circle-outline" title={reportText.unreadable} onRetry={retry} />;
  if (!report || (!report.findings && isFetchingHistory)) return <Placeholder heights={[160, 240, 120]} />;
  if (report.logs.length === 0) {
    const { title, body } = reportText.empty;
    return (
      <Notice
        icon="leaf-outline"
        title={title(report.window)}
        body={body}
        action={{ icon: 'add', label: logText.title, onPress: openQuickLog }}
      />
    );
  }

  const { findings, placesWithoutHistory, uncountedLogs, weatherMissing, exposure, credits } = report;
  const verdict = findings?.verdict;
  return (
    <>
      {findings ? (
        <VerdictCard findings={findings} name={profile.name} />
      ) : (
        <Notice
          icon="cloud-offline-outline"
          title={reportText.noHistory.title}
          body={reportText.noHistory.body(placesWithoutHistory.map(({ name }) => name))}
          onRetry={retry}
        />
      )}
      {findings && uncountedLogs > 0 && (
        <GlyphLine small icon="hourglass-outline">
          {reportText.uncounted(uncountedLogs)}
        </GlyphLine>
      )}
      {weatherMissing && (
        <GlyphLine small icon="cloud-offline-outline">
          {reportText.weatherMissing}
        </GlyphLine>
      )}
      <GraphCard report={report} />
      {findings && <CulpritCard findings={findings} />}
      {verdict && <LinkedSymptomsCard report={report} verdict={verdict} />}
      <ExposureCards exposure={exposure} />
      {verdict && <WhatToDoCard verdict={verdict} profile={profile} />}
      {verdict && <ThresholdOfferCard report={report} verdict={verdict} name={profile.name} />}
      {credits.length > 0 && <Words variant="small">{reportText.credit(credits)}</Words>}
    </>
  );
}
