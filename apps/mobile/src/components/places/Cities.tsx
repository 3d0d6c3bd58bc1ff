import { placeOf, type City } from '@catkin/core/place/location';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { placeText } from '../../i18n/places';
import { followGps, setHomeCity, toggleSavedCity } from '../../services/places';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Dialog } from '../kit/Dialog';
import { TabHeader } from '../kit/Headers';
import { Page } from '../kit/Page';
import { ActionRow } from '../kit/Rows';
import { Words } from '../kit/Words';
import { CityList } from './CityList';

export function Cities(): ReactElement {
  const account = useAccount();
  const { home } = useFamily();
  const isFollowing = useRemembered('position') !== null && home.source === 'gps';
  const [chosen, setChosen] = useState<City | null>(null);

  const star = useCallback(
    async (city: City) => {
      if ((await toggleSavedCity(account, city)) === 'full') announce(placeText.full);
    },
    [account],
  );
  async function makeHome(city: City): Promise<void> {
    await setHomeCity(account, city, 'metro');
    setChosen(null);
    account.selection.setState({ viewedPlace: null });
    announce(placeText.homeSet(city.name));
  }
  function look(city: City): void {
    setChosen(null);
    account.selection.setState({ viewedPlace: placeOf(city) });
    router.navigate('/');
  }
  async function follow(): Promise<void> {
    const outcome = await followGps(account);
    if (outcome === 'following') account.selection.setState({ viewedPlace: null });
    announce(outcome === 'following' ? placeText.following : placeText.gpsProblem[outcome]);
  }

  const header = (
    <>
      <TabHeader title={placeText.citiesTitle} />
      <Card tinted tight>
        <ActionRow
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          label={isFollowing ? placeText.following : placeText.followGps}
          detail={placeText.homeIs(home.name)}
          trailing={isFollowing ? 'checkmark' : 'chevron-forward'}
          onPress={follow}
        />
      </Card>
    </>
  );
  return (
    <Page inTabs isList header={header}>
      <CityList onChoose={setChosen} onStar={star} />
      {chosen && (
        <Dialog title={placeText.fullName(chosen)} onClose={() => setChosen(null)}>
          <Words ink="secondary">{placeText.setHomeHint}</Words>
          <Button label={placeText.setHome} onPress={() => makeHome(chosen)} />
          <Button kind="secondary" label={placeText.justLook} onPress={() => look(chosen)} />
        </Dialog>
      )}
    </Page>
  );
}
