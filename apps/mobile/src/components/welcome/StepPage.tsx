import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { usePalette } from '../../hooks/use-palette';
import { onboardingText } from '../../i18n/welcome';
import { Button } from '../kit/Button';
import type { GlyphName } from '../kit/Glyph';
import { Column } from '../kit/Layout';
import { Meter } from '../kit/Meter';
import { Emblem } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';

const STEP_COUNT = 3;

interface StepPageProps {
  step: number;
  icon: GlyphName;
  text: { title: string; body: string };
  primary: ComponentProps<typeof Button>;
  secondary?: ReactNode;
  children?: ReactNode;
}

export function StepPage({ step, icon, text, primary, secondary, children }: StepPageProps): ReactElement {
  const header = (
    <>
      <Words variant="small">{onboardingText.step(step, STEP_COUNT)}</Words>
      <Meter filled={step} steps={STEP_COUNT} color={usePalette().accent} />
    </>
  );
  const footer = (
    <>
      <Button {...primary} />
      {secondary}
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <Column gap="md" style={styles.question}>
        <Emblem icon={icon} />
        <Words variant="title" level={1}>
          {text.title}
        </Words>
        <Words ink="secondary">{text.body}</Words>
        {children}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'center', paddingVertical: GAP.xl },
});
