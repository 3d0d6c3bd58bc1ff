import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Slot, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Broken } from '../src/components/shell/Broken';
import { Frame } from '../src/components/shell/Frame';
import { useSession, useSessionPhase } from '../src/hooks/use-account';

function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <Broken retry={retry} />
    </Frame>
  );
}

export { Crashed as ErrorBoundary };

export default function CatkinLayout(): ReactElement {
  const session = useSession();
  const { phase } = useSessionPhase();
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const screens = phase === 'broken' ? <Broken retry={() => session.resume()} /> : <Slot />;
  return <Frame>{(hasFonts || fontError) && screens}</Frame>;
}
