import type { ReactElement } from 'react';
import { urgentCareText } from '../../i18n/logging';
import { useOverlays } from '../../store/overlay-store';
import { Card } from '../kit/Card';
import { FirmDialog } from '../kit/Dialog';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';

const dismiss = (): void => useOverlays.setState({ isUrgentCareOpen: false });

/** Follows a log of severe wheeze or breathlessness. It waits for the sheet to go: iOS shows one modal at a time. */
export function UrgentCare(): ReactElement | null {
  const isShown = useOverlays(
    ({ isUrgentCareOpen, isQuickLogOpen, openDialogs }) =>
      isUrgentCareOpen && !isQuickLogOpen && openDialogs === 0,
  );
  if (!isShown) return null;
  return (
    <FirmDialog title={urgentCareText.title} closeLabel={urgentCareText.dismiss} onClose={dismiss}>
      <Card>
        <Words variant="strong" ink="danger">
          {urgentCareText.lead}
        </Words>
        {urgentCareText.signs.map((sign) => (
          <Row key={sign} style={{ alignItems: 'flex-start' }}>
            <Words aria-hidden>•</Words>
            <Words fill>{sign}</Words>
          </Row>
        ))}
      </Card>
      <Words>{urgentCareText.meanwhile}</Words>
      <Words variant="small">{urgentCareText.source}</Words>
    </FirmDialog>
  );
}
