import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { CATKIN_MARK } from '../../constants/mark';
import { usePalette } from '../../hooks/use-palette';

export function CatkinMark({ size }: { size: number }): ReactElement {
  const { accent, bands } = usePalette();
  const { viewBox, twig, leaf, scales } = CATKIN_MARK;
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      {scales.map((scale, index) => (
        <Ellipse key={index} {...scale} fill={bands[2].mark} />
      ))}
      <Path d={twig} stroke={accent} strokeWidth={3.5} strokeLinecap="round" fill="none" />
      <Path d={leaf} fill={accent} />
    </Svg>
  );
}
