import type { ReactElement } from 'react';
import { PersonEditor } from '../../../../src/components/settings/PersonEditor';

export default function NewPersonRoute(): ReactElement {
  return <PersonEditor />;
}
