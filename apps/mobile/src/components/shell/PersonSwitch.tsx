import type { Profile } from '@catkin/core/account/account';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { GAP, RADIUS } from '../../constants/spacing';
import { useAccount } from '../../hooks/use-account';
import { useFamily, useSelectedProfile } from '../../hooks/use-family';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Chip } from '../kit/Chip';
import { Dialog } from '../kit/Dialog';
import { Disc } from '../kit/Disc';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { ActionRow, RowGroup } from '../kit/Rows';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

/** The whole family at a glance, one of them chosen. */
export function PersonChips({
  label,
  chosenId,
  onChoose,
}: {
  label: string;
  chosenId: string;
  onChoose(profileId: string): void;
}): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {useFamily().profiles.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          leading={<Disc text={name} />}
          selected={id === chosenId}
          onPress={() => onChoose(id)}
        />
      ))}
    </Row>
  );
}

/** The selected person, as a pill that opens the family. */
export function PersonSwitch(): ReactElement {
  const { selection } = useAccount();
  const { profiles } = useFamily();
  const selected = useSelectedProfile();
  const [isOpen, setIsOpen] = useState(false);

  function choose({ id }: Profile): void {
    setIsOpen(false);
    selection.setState({ profileId: id });
  }
  function add(): void {
    setIsOpen(false);
    router.navigate('/settings/person/new');
  }

  return (
    <>
      <Tappable
        aria-label={commonText.person.switchFrom(selected.name)}
        onPress={() => setIsOpen(true)}
        style={useStyles().pill}
      >
        <Disc text={selected.name} />
        <Words variant="strong" numberOfLines={1}>
          {selected.name}
        </Words>
        <Glyph name="chevron-down" size={16} />
      </Tappable>
      {isOpen && (
        <Dialog title={commonText.person.choose} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {profiles.map((profile) => (
              <ActionRow
                key={profile.id}
                label={profile.name}
                leading={<Disc text={profile.name} />}
                trailing={profile.id === selected.id ? 'checkmark' : null}
                onPress={() => choose(profile)}
              />
            ))}
            <ActionRow icon="person-add-outline" label={commonText.person.add} onPress={add} />
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingStart: GAP.sm,
    paddingEnd: GAP.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
}));
