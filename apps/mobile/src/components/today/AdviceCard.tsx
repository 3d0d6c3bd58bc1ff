import type { AdviceItem } from '@catkin/core/advice/advice-item';
import type { ReactElement } from 'react';
import { adviceText } from '../../i18n/forecast';
import { Card } from '../kit/Card';
import { Glyph } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';

export function AdviceWords({ advice }: { advice: AdviceItem }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Glyph name="bulb-outline" size={18} ink="accent" />
        <Words variant="strong">{advice.title}</Words>
      </Row>
      <Words>{advice.body}</Words>
      <Words variant="small">{adviceText.source(advice)}</Words>
    </Column>
  );
}

export function AdviceCard({ advice }: { advice: AdviceItem }): ReactElement {
  return (
    <Card tinted>
      <AdviceWords advice={advice} />
    </Card>
  );
}
