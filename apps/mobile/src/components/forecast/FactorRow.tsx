import { allergenBand, aqiBand } from '@catkin/core/air/bands';
import { isPollutant, type AirFactor } from '@catkin/core/air/factors';
import { CAUTION_BAND } from '@catkin/core/forecast/outdoors';
import type { Absence } from '@catkin/core/forecast/outlook';
import { useState, type ReactElement } from 'react';
import { GAP } from '../../constants/spacing';
import { factorName } from '../../i18n/air';
import { AFFECTS_FROM_GRAINS, factorNote } from '../../i18n/factor-notes';
import { forecastText } from '../../i18n/forecast';
import { LevelLine } from '../kit/LevelLine';
import { LevelTag } from '../kit/LevelTag';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

interface FactorRowProps {
  factor: AirFactor;
  /** An allergen's level, or a pollutant's sub-index. */
  level: number | null;
  /** The figure to show, if not the level. */
  shown?: number | null;
  absence: Absence;
}

/** One allergen or pollutant. A tap says what it is. */
export function FactorRow({ factor, level, shown = level, absence }: FactorRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const band = isPollutant(factor) ? aqiBand(level) : allergenBand(factor, level);
  // All species share one scale, on which a potent one can read as moderate while it already causes symptoms.
  const isUnderrated =
    level !== null && (band ?? 0) < CAUTION_BAND && level >= (AFFECTS_FROM_GRAINS[factor] ?? Infinity);
  return (
    <Tappable
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      style={{ paddingVertical: GAP.xs, gap: GAP.xs }}
    >
      <LevelLine name={factorName[factor]} value={shown}>
        {(band !== null || shown === null) && (
          <LevelTag kind={isPollutant(factor) ? 'pollution' : 'pollen'} band={band} absence={absence} />
        )}
      </LevelLine>
      {isUnderrated && !isOpen && <Words variant="small">{forecastText.affects(factor)}</Words>}
      {isOpen && <Words variant="small">{factorNote[factor]}</Words>}
    </Tappable>
  );
}
