import type { Findings } from '@catkin/core/report/analysis/findings';
import type { ReactElement } from 'react';
import { useFamily } from '../../hooks/use-family';
import { factorPhrase } from '../../i18n/air';
import { capitalised } from '../../i18n/common';
import { reportText } from '../../i18n/report';
import { concludeFrom, gradePhrase } from '../../i18n/verdict';
import { Card } from '../kit/Card';
import { Disc } from '../kit/Disc';
import { Column, Row } from '../kit/Layout';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';

export function VerdictCard({ findings, name }: { findings: Findings; name: string }): ReactElement {
  const { badge, headline, details } = concludeFrom(findings, name, useFamily().units);
  return (
    <Card tinted>
      {badge ? (
        <Row>
          <Tag look="solid" text={badge} />
        </Row>
      ) : null}
      <Words variant="heading" level={2}>
        {headline}
      </Words>
      {details.map((sentence) => (
        <Words key={sentence}>{sentence}</Words>
      ))}
      <Words variant="small">{reportText.disclaimer}</Words>
    </Card>
  );
}

export function CulpritCard({ findings }: { findings: Findings }): ReactElement {
  const { culprits } = findings;
  return (
    <Card title={reportText.culprits} aside={reportText.culpritsBy}>
      {culprits.length === 0 ? (
        <Words ink="secondary">{reportText.noCulprits(findings)}</Words>
      ) : (
        <Column role="list" aria-label={reportText.culprits}>
          {culprits.map((culprit, rank) => (
            <Row key={culprit.factor} accessible role="listitem">
              <Disc text={String(rank + 1)} />
              <Row gap="xs" fill wrap spread>
                <Words>
                  {capitalised(factorPhrase(culprit.factor))}{' '}
                  <Words variant="small">{culprit.score.toFixed(2)}</Words>
                </Words>
                <Tag
                  look={culprit.grade === 'strong' || culprit.grade === 'some' ? 'tint' : 'absent'}
                  text={gradePhrase(culprit)}
                />
              </Row>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}
