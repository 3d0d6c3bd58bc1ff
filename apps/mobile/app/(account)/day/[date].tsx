import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayDetail } from '../../../src/components/forecast/DayDetail';
import { BackHeader } from '../../../src/components/kit/Headers';
import { Notice } from '../../../src/components/kit/Notice';
import { Page } from '../../../src/components/kit/Page';
import { WithOutlook } from '../../../src/components/shell/WithOutlook';
import { useViewedPlace } from '../../../src/hooks/use-family';
import { useOutlook } from '../../../src/hooks/use-outlook';
import { dateText } from '../../../src/i18n/dates';
import { forecastText } from '../../../src/i18n/forecast';

export default function DayRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const state = useOutlook(useViewedPlace().place);
  const day = state.outlook?.days.find((each) => each.date === date);
  return (
    <Page header={<BackHeader title={day ? dateText.long(day.date) : forecastText.title} />}>
      <WithOutlook state={state} placeholder={[240, 320]}>
        {(outlook) =>
          day ? (
            <DayDetail day={day} outlook={outlook} />
          ) : (
            <Notice icon="calendar-outline" {...forecastText.dayGone} />
          )
        }
      </WithOutlook>
    </Page>
  );
}
