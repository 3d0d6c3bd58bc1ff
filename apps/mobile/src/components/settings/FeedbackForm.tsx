import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_CHARACTERS } from '@catkin/core/account/feedback';
import { feedbackFormSchema } from '@catkin/core/api/requests';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAccount, useIsOnline } from '../../hooks/use-account';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { feedbackText } from '../../i18n/settings';
import { queueFeedback } from '../../services/feedback-queue';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { DiscardQuestion } from '../kit/DiscardQuestion';
import { Field } from '../kit/Field';
import { BackHeader, goBack } from '../kit/Headers';
import { Column, Row } from '../kit/Layout';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';

export function FeedbackForm(): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [id] = useState(() => account.device.newId());
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(feedbackFormSchema),
    defaultValues: { category: null, text: '' },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: text, fieldState } = useController({ control, name: 'text' });
  const guard = useLeaveGuard(text.value.trim() !== '');

  const send = handleSubmit(async (message) => {
    await queueFeedback(account, { id, ...message });
    guard.release();
    goBack();
    announce(isOnline ? feedbackText.sent : feedbackText.queued);
  });

  return (
    <Page
      header={<BackHeader title={feedbackText.title} />}
      footer={<Button label={feedbackText.send} onPress={send} />}
    >
      <Field
        label={feedbackText.message}
        placeholder={feedbackText.lead}
        value={text.value}
        onChangeText={text.onChange}
        error={fieldState.error?.message}
        limit={MAX_FEEDBACK_CHARACTERS}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 180 }}
      />
      <Column gap="xs">
        <Words variant="label">{feedbackText.category}</Words>
        <Row wrap role="radiogroup" aria-label={feedbackText.category}>
          {FEEDBACK_CATEGORIES.map((each) => (
            <Chip
              key={each}
              label={feedbackText.categories[each]}
              selected={each === category.value}
              onPress={() => category.onChange(each === category.value ? null : each)}
            />
          ))}
        </Row>
      </Column>
      <DiscardQuestion guard={guard} />
    </Page>
  );
}
