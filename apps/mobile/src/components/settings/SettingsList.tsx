import { UNIT_SYSTEMS } from '@catkin/core/account/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { alertSettingsText } from '../../i18n/alerts';
import { commonText } from '../../i18n/common';
import { placeText } from '../../i18n/places';
import { purchaseText } from '../../i18n/purchases';
import { aboutText, feedbackText, profileText, settingsText } from '../../i18n/settings';
import { changeUnits } from '../../services/household';
import { announce } from '../../store/overlay-store';
import { Disc } from '../kit/Disc';
import { ActionRow, PlainRow, RowGroup } from '../kit/Rows';
import { Segmented } from '../kit/Segmented';
import { AccountSection } from './AccountSection';
import { ExportRow } from './ExportRow';

export function SettingsList(): ReactElement {
  const account = useAccount();
  const { profiles, units, home } = useFamily();
  const standing = purchaseText.standing(useRemembered('entitlement'), account.device.clock);
  const restore = async (): Promise<void> =>
    announce(purchaseText.outcomes[await account.purchases.restore()]);

  return (
    <>
      <RowGroup heading={settingsText.people}>
        {profiles.map(({ id, name, hasAsthma }) => (
          <ActionRow
            key={id}
            label={name}
            detail={hasAsthma ? profileText.asthma : undefined}
            leading={<Disc text={name} />}
            onPress={() => router.navigate(`/settings/person/${id}`)}
          />
        ))}
        <ActionRow
          icon="person-add-outline"
          label={commonText.person.add}
          onPress={() => router.navigate('/settings/person/new')}
        />
      </RowGroup>
      <RowGroup heading={settingsText.preferences}>
        <ActionRow
          icon="notifications-outline"
          label={alertSettingsText.title}
          onPress={() => router.navigate('/settings/alerts')}
        />
        <ActionRow
          icon="location-outline"
          label={placeText.myLocation}
          detail={home.name}
          onPress={() => router.dismissTo('/cities')}
        />
        <PlainRow>
          <Segmented
            fill
            label={settingsText.units}
            options={UNIT_SYSTEMS}
            value={units}
            nameOf={(system) => settingsText.unitNames[system]}
            onChange={(system) => changeUnits(account, system)}
          />
        </PlainRow>
      </RowGroup>
      <RowGroup heading={settingsText.report}>
        <ActionRow
          icon="refresh"
          label={settingsText.restore}
          detail={standing}
          trailing={null}
          onPress={restore}
        />
      </RowGroup>
      <RowGroup heading={settingsText.app}>
        <ExportRow />
        <ActionRow
          icon="chatbubble-outline"
          label={feedbackText.title}
          onPress={() => router.navigate('/settings/feedback')}
        />
        <ActionRow
          icon="information-circle-outline"
          label={aboutText.title}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowGroup>
      <AccountSection />
    </>
  );
}
