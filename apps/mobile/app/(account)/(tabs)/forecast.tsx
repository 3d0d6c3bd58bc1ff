import type { ReactElement } from 'react';
import { FiveDays } from '../../../src/components/forecast/FiveDays';
import { TabHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { PlaceSwitch } from '../../../src/components/shell/PlaceSwitch';
import { WithOutlook } from '../../../src/components/shell/WithOutlook';
import { useViewedPlace } from '../../../src/hooks/use-family';
import { useOutlook } from '../../../src/hooks/use-outlook';
import { forecastText } from '../../../src/i18n/forecast';

export default function ForecastRoute(): ReactElement {
  const state = useOutlook(useViewedPlace().place);
  const header = (
    <>
      <TabHeader title={forecastText.title} />
      <PlaceSwitch />
    </>
  );
  return (
    <Page inTabs header={header} onRefresh={state.refresh}>
      <WithOutlook state={state} placeholder={[80, 88, 88, 88, 88, 88]}>
        {(outlook) => <FiveDays outlook={outlook} />}
      </WithOutlook>
    </Page>
  );
}
