import { loginRequestSchema } from '@catkin/core/api/requests';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FONT } from '../../constants/type-scale';
import { useSession } from '../../hooks/use-account';
import { welcomeText } from '../../i18n/welcome';
import { failureCodeOf } from '../../services/backend';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { BackHeader } from '../kit/Headers';
import { Page } from '../kit/Page';
import { perform } from '../kit/Tappable';
import { Words } from '../kit/Words';

export interface CodeRequest {
  email: string;
  isNew: boolean;
}

export function CodeEntry({ request, onBack }: { request: CodeRequest; onBack(): void }): ReactElement {
  const session = useSession();
  const { email } = request;
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: yupResolver(loginRequestSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const explain = (error: unknown): void =>
    setError('code', { message: welcomeText.failure(failureCodeOf(error)) });
  const submit = (): Promise<unknown> =>
    handleSubmit(({ code }) => session.logIn(email, code).catch(explain))();

  function type(code: string): void {
    field.onChange(code);
    if (loginRequestSchema.isValidSync({ email, code })) void perform(submit);
  }

  async function resend(): Promise<void> {
    await session.requestCode(email, request);
    reset();
    announce(welcomeText.resent);
  }

  return (
    <Page header={<BackHeader title={welcomeText.checkMail} onBack={onBack} />}>
      <Words ink="secondary">{welcomeText.sentTo(email)}</Words>
      <Field
        label={welcomeText.code}
        value={field.value}
        onChangeText={type}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void perform(submit)}
        style={styles.code}
      />
      <Button label={welcomeText.submitCode} busy={formState.isSubmitting} onPress={submit} />
      <Button kind="link" label={welcomeText.resend} onPress={() => resend().catch(explain)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.semibold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
