import { adviceForDay } from '@catkin/core/advice/choice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAdviceLibrary } from '../../hooks/use-advice';
import { useFamily, useSelectedProfile, useViewedPlace } from '../../hooks/use-family';
import { useLocalDate } from '../../hooks/use-now';
import { useOutlook } from '../../hooks/use-outlook';
import { usePersonalTrigger } from '../../hooks/use-personal-trigger';
import { dateText } from '../../i18n/dates';
import { todayText } from '../../i18n/forecast';
import { logText } from '../../i18n/logging';
import { openQuickLog } from '../../store/overlay-store';
import { TodaysAlerts } from '../alerts/AlertList';
import { Button } from '../kit/Button';
import { GlyphButton } from '../kit/GlyphButton';
import { TabHeader } from '../kit/Headers';
import { Row } from '../kit/Layout';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';
import { PersonSwitch } from '../shell/PersonSwitch';
import { PlaceSwitch } from '../shell/PlaceSwitch';
import { WithOutlook } from '../shell/WithOutlook';
import { AdviceCard } from './AdviceCard';
import { AirNowCard } from './AirNowCard';
import { OneTapChips } from './OneTapChips';

/** With less, the chips come first, so that logging stays one tap and no scroll. */
const ROOM_FOR_CARD_AND_CHIPS_PT = 720;

function AwayFromHome(): ReactElement {
  const { selection } = useAccount();
  const { home } = useFamily();
  return (
    <Row>
      <Words variant="small" fill>
        {todayText.awayFromHome(home.name)}
      </Words>
      <Button
        kind="link"
        label={todayText.backHome}
        onPress={() => selection.setState({ viewedPlace: null })}
      />
    </Row>
  );
}

export function Today(): ReactElement {
  const { upkeep } = useAccount();
  const profile = useSelectedProfile();
  const { place, isHome } = useViewedPlace();
  const phoneDate = useLocalDate();
  const state = useOutlook(place);
  const trigger = usePersonalTrigger();
  const library = useAdviceLibrary();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < ROOM_FOR_CARD_AND_CHIPS_PT;
  const today = state.outlook?.today;
  const advice =
    today &&
    adviceForDay(library, today, { hasAsthma: profile.hasAsthma, verdict: trigger?.verdict ?? null });

  function refresh(): Promise<unknown> {
    void upkeep.catchUp();
    return state.refresh();
  }

  const chips = <OneTapChips key={profile.id} profile={profile} />;
  const header = (
    <>
      <TabHeader title={todayText.title}>
        <PersonSwitch />
        <GlyphButton
          icon="settings-outline"
          label={todayText.settings}
          edge="end"
          onPress={() => router.navigate('/settings')}
        />
      </TabHeader>
      <PlaceSwitch date={dateText.short(today?.date ?? phoneDate)} />
    </>
  );
  return (
    <Page
      inTabs
      header={header}
      footer={<Button icon="add" label={logText.title} onPress={openQuickLog} />}
      onRefresh={refresh}
    >
      {isShort && chips}
      {!isHome && <AwayFromHome />}
      <WithOutlook state={state} placeholder={[350]}>
        {(outlook) => <AirNowCard outlook={outlook} trigger={trigger} onRetry={refresh} />}
      </WithOutlook>
      {!isShort && chips}
      <TodaysAlerts />
      {advice && <AdviceCard advice={advice} />}
    </Page>
  );
}
