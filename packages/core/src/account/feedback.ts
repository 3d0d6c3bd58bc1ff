export const MAX_FEEDBACK_CHARACTERS = 1000;
export const FEEDBACK_CATEGORIES = ['problem', 'idea', 'data', 'other'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export interface Feedback {
  id: string;
  category: FeedbackCategory | null;
  text: string;
  sentAt: string | null;
  status: 'queued' | 'sent';
}
