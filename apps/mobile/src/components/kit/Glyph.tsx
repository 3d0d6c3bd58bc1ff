import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { usePalette } from '../../hooks/use-palette';
import type { Ink } from './Words';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

/** An icon. It is decoration: whatever it means is also said in words or a label. */
export function Glyph({
  name,
  size = 20,
  ink = 'text',
}: {
  name: GlyphName;
  size?: number;
  ink?: Ink;
}): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}
