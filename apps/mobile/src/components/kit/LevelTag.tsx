import type { Band } from '@catkin/core/air/bands';
import type { Absence, IndexKind } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { absenceText, airText, indexName } from '../../i18n/air';
import { Tag } from './Tag';

interface LevelTagProps {
  kind: IndexKind;
  band: Band | null;
  /** Why there is no band. */
  absence?: Absence;
  /** Starts with "Pollen" or "Pollution". */
  named?: boolean;
}

/** A level as a number, a word and a colour, or why there is none. */
export function LevelTag({ kind, band, absence = 'noSource', named }: LevelTagProps): ReactElement {
  if (band === null)
    return <Tag look="absent" text={`${named ? `${indexName[kind]}: ` : ''}${absenceText[absence]}`} />;
  return <Tag look={band} text={`${named ? `${indexName[kind]} ` : ''}${airText.level(kind, band)}`} />;
}
