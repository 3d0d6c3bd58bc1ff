import type { Feedback } from '@catkin/core/account/feedback';
import { isoAt } from '@catkin/core/time/instants';
import type { AccountContext } from './account-context';

/** Of what has been sent, only the latest stays on the phone, until the next is written. */
export function queueFeedback(
  { memory }: AccountContext,
  message: Omit<Feedback, 'sentAt' | 'status'>,
): Promise<void> {
  return memory.update('feedback', (held) => [
    ...held.filter(({ id, status }) => status === 'queued' && id !== message.id),
    { ...message, sentAt: null, status: 'queued' },
  ]);
}

export async function sendQueuedFeedback({ call, device, memory }: AccountContext): Promise<void> {
  for (const { id, category, text, status } of memory.get('feedback')) {
    if (status === 'sent') continue;
    await call('POST /feedback', { data: { id, category, text } });
    const sent = { status: 'sent' as const, sentAt: isoAt(device.clock.now()) };
    await memory.update('feedback', (held) =>
      held.map((each) => (each.id === id ? { ...each, ...sent } : each)),
    );
  }
}
