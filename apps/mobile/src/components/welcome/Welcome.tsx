import { codeRequestSchema } from '@catkin/core/api/requests';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { useSession } from '../../hooks/use-account';
import { welcomeText } from '../../i18n/welcome';
import { failureCodeOf } from '../../services/backend';
import type { SignOutReason } from '../../store/session-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { CatkinMark } from '../kit/CatkinMark';
import { Field } from '../kit/Field';
import { GlyphLine } from '../kit/GlyphLine';
import { Column } from '../kit/Layout';
import { Outcome } from '../kit/Message';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';
import { CodeEntry, type CodeRequest } from './CodeEntry';

export function Welcome({ reason, email = '' }: { reason?: SignOutReason; email?: string }): ReactElement {
  const session = useSession();
  const [sent, setSent] = useState<CodeRequest | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const notice = reason && welcomeText.reasons[reason];

  const askForCode = (isNew: boolean): Promise<unknown> =>
    handleSubmit(async (values) => {
      try {
        await session.requestCode(values.email, { isNew });
        setSent({ email: values.email, isNew });
      } catch (error) {
        setError('email', { message: welcomeText.failure(failureCodeOf(error)) });
      }
    })();

  if (sent) return <CodeEntry request={sent} onBack={() => setSent(null)} />;
  return (
    <Page>
      <Column gap="xl" style={styles.pitch}>
        <Column gap="xs">
          <CatkinMark size={96} />
          <Words variant="figure" level={1}>
            {welcomeText.name}
          </Words>
          <Words variant="heading" ink="secondary">
            {welcomeText.promise}
          </Words>
        </Column>
        {notice ? (
          <Card tinted>
            <Outcome text={notice} />
          </Card>
        ) : (
          <Column gap="md">
            <GlyphLine icon="hand-left-outline">{welcomeText.points.log}</GlyphLine>
            <GlyphLine icon="analytics-outline">{welcomeText.points.learn}</GlyphLine>
            <GlyphLine icon="notifications-outline">{welcomeText.points.warn}</GlyphLine>
          </Column>
        )}
      </Column>
      <Field
        label={welcomeText.email}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void askForCode(true)}
      />
      <Button
        kind={email ? 'secondary' : 'primary'}
        label={welcomeText.create}
        onPress={() => askForCode(true)}
      />
      <Button
        kind={email ? 'primary' : 'secondary'}
        label={welcomeText.signIn}
        onPress={() => askForCode(false)}
      />
      <Words variant="small" centred>
        {welcomeText.noPassword}
      </Words>
    </Page>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, justifyContent: 'center', paddingBottom: GAP.md } });
