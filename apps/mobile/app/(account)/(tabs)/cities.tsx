import type { ReactElement } from 'react';
import { Cities } from '../../../src/components/places/Cities';

export default function CitiesRoute(): ReactElement {
  return <Cities />;
}
