import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useFamily } from '../../hooks/use-family';
import { useOutlook } from '../../hooks/use-outlook';
import { aboutText } from '../../i18n/settings';
import { welcomeText } from '../../i18n/welcome';
import { Card } from '../kit/Card';
import { CatkinMark } from '../kit/CatkinMark';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';

export function About(): ReactElement {
  const { outlook } = useOutlook(useFamily().home);
  return (
    <>
      <Row gap="md">
        <CatkinMark size={64} />
        <Column gap="none">
          <Words variant="heading">{welcomeText.name}</Words>
          <Words variant="small">{aboutText.version(Constants.expoConfig?.version ?? '')}</Words>
        </Column>
      </Row>
      {aboutText.sections(outlook?.credit).map(({ title, paragraphs }) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Words key={paragraph}>{paragraph}</Words>
          ))}
        </Card>
      ))}
    </>
  );
}
