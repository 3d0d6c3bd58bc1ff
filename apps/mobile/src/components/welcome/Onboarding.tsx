import { useState, type ReactElement } from 'react';
import { useAccount, useIsOnline } from '../../hooks/use-account';
import { useNotificationConsent } from '../../hooks/use-alerts';
import type { OnboardingStage } from '../../hooks/use-onboarding';
import { usePersonForm } from '../../hooks/use-person-form';
import { commonText } from '../../i18n/common';
import { placeText } from '../../i18n/places';
import { onboardingText } from '../../i18n/welcome';
import { followGps, setHomeCity } from '../../services/places';
import { Button } from '../kit/Button';
import { BackHeader, TabHeader } from '../kit/Headers';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Placeholder } from '../kit/Placeholder';
import { Words } from '../kit/Words';
import { CityList } from '../places/CityList';
import { PersonFields } from '../settings/PersonFields';
import { StepPage } from './StepPage';

function Waiting(): ReactElement {
  const { upkeep } = useAccount();
  const { title, offline } = onboardingText.waiting;
  return (
    <Page header={<TabHeader title={title} />}>
      {useIsOnline() ? (
        <Placeholder heights={[200, 80]} />
      ) : (
        <Notice
          icon="cloud-offline-outline"
          title={commonText.offline}
          body={offline}
          onRetry={() => upkeep.chores.sync.run()}
        />
      )}
    </Page>
  );
}

function PlaceStep(): ReactElement {
  const account = useAccount();
  const [searchReason, setSearchReason] = useState<'chosen' | 'denied' | 'unavailable' | null>(null);
  const text = onboardingText.place;

  async function locate(): Promise<void> {
    const outcome = await followGps(account);
    if (outcome !== 'following') setSearchReason(outcome);
  }

  if (searchReason) {
    const header = (
      <>
        <BackHeader title={text.searchTitle} onBack={() => setSearchReason(null)} />
        {searchReason !== 'chosen' && <Words ink="secondary">{placeText.gpsProblem[searchReason]}</Words>}
      </>
    );
    return (
      <Page isList header={header}>
        <CityList onChoose={(city) => setHomeCity(account, city, 'search')} />
      </Page>
    );
  }
  return (
    <StepPage
      step={1}
      icon="location-outline"
      text={text}
      primary={{ label: text.allow, onPress: locate }}
      secondary={<Button kind="link" label={text.search} onPress={() => setSearchReason('chosen')} />}
    />
  );
}

function PersonStep(): ReactElement {
  const form = usePersonForm();
  const text = onboardingText.person;
  return (
    <StepPage step={2} icon="person-outline" text={text} primary={{ label: text.submit, onPress: form.save }}>
      <PersonFields form={form} onSubmit={form.save} autoFocus />
    </StepPage>
  );
}

function NotificationStep(): ReactElement {
  const { memory } = useAccount();
  const { request } = useNotificationConsent();
  const text = onboardingText.notifications;
  const finish = (): Promise<void> => memory.set('notificationsOffered', true);
  return (
    <StepPage
      step={3}
      icon="notifications-outline"
      text={text}
      primary={{ label: text.allow, onPress: () => request().then(finish) }}
      secondary={<Button kind="link" label={text.skip} onPress={finish} />}
    />
  );
}

const STEPS = { waiting: Waiting, place: PlaceStep, person: PersonStep, notifications: NotificationStep };

export function Onboarding({ step }: { step: OnboardingStage }): ReactElement {
  const Step = STEPS[step];
  return <Step />;
}
