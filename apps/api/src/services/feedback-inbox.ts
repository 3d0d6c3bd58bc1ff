import type { Feedback } from '@catkin/core/account/feedback';
import { desc, eq } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { accounts, feedback } from '../db/schema';

type Message = Pick<Feedback, 'category' | 'text'>;

/** The phone makes the id, so a message that is sent again is stored once. */
export async function storeFeedback(
  db: Queries,
  userId: string,
  message: Message & { id?: string },
  now: number,
): Promise<void> {
  await db
    .insert(feedback)
    .values({ ...message, userId, sentAt: new Date(now) })
    .onConflictDoNothing();
}

export function latestFeedback(
  db: Queries,
  count: number,
): Promise<(Message & { sentAt: Date; from: string })[]> {
  return db
    .select({
      sentAt: feedback.sentAt,
      from: accounts.authSubject,
      category: feedback.category,
      text: feedback.text,
    })
    .from(feedback)
    .innerJoin(accounts, eq(accounts.id, feedback.userId))
    .orderBy(desc(feedback.sentAt))
    .limit(count);
}
