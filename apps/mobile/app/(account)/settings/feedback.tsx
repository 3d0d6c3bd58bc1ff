import type { ReactElement } from 'react';
import { FeedbackForm } from '../../../src/components/settings/FeedbackForm';

export default function FeedbackRoute(): ReactElement {
  return <FeedbackForm />;
}
