import type { Profile } from '@catkin/core/account/account';
import { AIR_FACTORS } from '@catkin/core/air/factors';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useOutlook } from '../../hooks/use-outlook';
import { usePalette } from '../../hooks/use-palette';
import { useEligibility } from '../../hooks/use-report';
import { commonText } from '../../i18n/common';
import { logText } from '../../i18n/logging';
import { purchaseText } from '../../i18n/purchases';
import { reportText, unlockText } from '../../i18n/report';
import type { PurchaseOutcome } from '../../services/purchases';
import { openQuickLog } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { Column } from '../kit/Layout';
import { Outcome } from '../kit/Message';
import { Meter } from '../kit/Meter';
import { Placeholder } from '../kit/Placeholder';
import { Words } from '../kit/Words';

const MOST_METER_STEPS = 14;

function Progress({ label, count, needed }: { label: string; count: number; needed: number }): ReactElement {
  const { accent, card } = usePalette();
  const steps = Math.min(needed, MOST_METER_STEPS);
  return (
    <Column gap="xs">
      <Words variant="strong">{label}</Words>
      <Meter steps={steps} filled={Math.floor((steps * count) / needed)} color={accent} trackColor={card} />
    </Column>
  );
}

/** Before anyone pays: what the report cannot see at their place. */
function Coverage(): ReactElement {
  const { home } = useFamily();
  const { outlook } = useOutlook(home);
  const missing = AIR_FACTORS.filter((factor) => !outlook?.covered.includes(factor));
  const isKnown = outlook && !outlook.failed.includes('air');
  return (
    <Card title={unlockText.limits}>
      <Words>{isKnown ? unlockText.uncovered(missing, home.name) : unlockText.coverageUnknown}</Words>
      <Words>{`${unlockText.honesty} ${reportText.disclaimer}`}</Words>
    </Card>
  );
}

function Purchase(): ReactElement {
  const {
    device: { billing },
    purchases,
  } = useAccount();
  const openPurchase = useRemembered('openPurchase');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const {
    data: product,
    isError,
    refetch,
  } = useQuery({ queryKey: ['remote', 'product'], queryFn: async () => billing?.getProduct() ?? null });

  if (!billing)
    return (
      <Words ink="secondary" centred>
        {purchaseText.noBilling}
      </Words>
    );
  // Paid for already, so there is nothing to press.
  if (openPurchase && openPurchase !== 'begun') return <Outcome text={purchaseText.outcomes.unverified} />;
  if (!product && !isError) return <Placeholder heights={[56]} />;
  return (
    <Column>
      {outcome && <Outcome text={purchaseText.outcomes[outcome]} />}
      {product ? (
        <Button
          label={purchaseText.buy(product.price, product.period)}
          onPress={() => purchases.buy().then(setOutcome)}
        />
      ) : (
        <Button kind="secondary" icon="refresh" label={commonText.retry} onPress={refetch} />
      )}
      <Words variant="small" centred>
        {product ? purchaseText.terms : purchaseText.noProduct}
      </Words>
    </Column>
  );
}

/** The way to the report: progress while it is locked, and the purchase once it is not. */
export function LockedReport({ profile }: { profile: Profile }): ReactElement {
  const standing = useEligibility(profile.id);
  if (!standing) return <Placeholder heights={[180, 200]} />;
  const { logs, days, eligible, rule } = standing;
  const { features } = unlockText;
  return (
    <>
      <Card tinted>
        <Words variant="heading" level={2}>
          {(eligible ? unlockText.ready : unlockText.locked)(profile.name)}
        </Words>
        <Progress label={unlockText.logs(logs, rule)} count={logs} needed={rule.minLogs} />
        <Progress label={unlockText.days(days, rule)} count={days} needed={rule.minDays} />
        <Words variant="small">{unlockText.window(rule)}</Words>
      </Card>
      <Card title={unlockText.contents}>
        <GlyphLine icon="search">{features.verdict}</GlyphLine>
        <GlyphLine icon="analytics-outline">{features.graph}</GlyphLine>
        <GlyphLine icon="business-outline">{features.exposure}</GlyphLine>
        <GlyphLine icon="document-text-outline">{features.handout}</GlyphLine>
      </Card>
      {eligible && <Coverage />}
      {eligible ? <Purchase /> : <Button icon="add" label={logText.title} onPress={openQuickLog} />}
    </>
  );
}
