import { Slot, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Broken } from '../src/components/shell/Broken';
import { Frame } from '../src/components/shell/Frame';
import { Startup } from '../src/components/shell/Startup';

function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <Broken retry={retry} />
    </Frame>
  );
}

export { Crashed as ErrorBoundary };

export default function CatkinLayout(): ReactElement {
  return (
    <Frame>
      <Startup>
        <Slot />
      </Startup>
    </Frame>
  );
}
