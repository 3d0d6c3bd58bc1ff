import type { ReactElement } from 'react';
import { BackHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { About } from '../../../src/components/settings/About';
import { aboutText } from '../../../src/i18n/settings';

export default function AboutRoute(): ReactElement {
  return (
    <Page header={<BackHeader title={aboutText.title} />}>
      <About />
    </Page>
  );
}
