import { cellId } from '@catkin/core/place/grid';
import type { Location } from '@catkin/core/place/location';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { useAccount } from '../../hooks/use-account';
import { useFamily, useViewedPlace } from '../../hooks/use-family';
import { placeText } from '../../i18n/places';
import { Dialog } from '../kit/Dialog';
import { Glyph } from '../kit/Glyph';
import { ActionRow, RowGroup } from '../kit/Rows';
import { TappableLine } from '../kit/TappableLine';
import { Words } from '../kit/Words';

/** Under a tab's title: whose air is shown. Choosing another place here only looks at it. */
export function PlaceSwitch({ date }: { date?: string }): ReactElement {
  const { selection } = useAccount();
  const { home, locations } = useFamily();
  const { place } = useViewedPlace();
  const [isOpen, setIsOpen] = useState(false);
  const label = date ? `${place.name} · ${date}` : place.name;
  const choices = [home, ...locations.filter(({ id, saved }) => saved && id !== home.id)];

  function view(location: Location): void {
    setIsOpen(false);
    selection.setState({ viewedPlace: location === home ? null : location });
  }
  function search(): void {
    setIsOpen(false);
    router.navigate('/cities');
  }

  return (
    <>
      <TappableLine
        aria-label={placeText.switchFrom(label)}
        onPress={() => setIsOpen(true)}
        style={styles.underTitle}
      >
        <Glyph name="location" size={14} ink="secondary" />
        <Words variant="small">{label}</Words>
        <Glyph name="chevron-down" size={14} ink="secondary" />
      </TappableLine>
      {isOpen && (
        <Dialog title={placeText.switchTitle} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {choices.map((location) => (
              <ActionRow
                key={location.id}
                icon={location === home ? 'home-outline' : 'star-outline'}
                label={location.name}
                detail={location === home ? placeText.myLocation : (location.country ?? undefined)}
                trailing={cellId(location) === cellId(place) ? 'checkmark' : null}
                onPress={() => view(location)}
              />
            ))}
            <ActionRow icon="search" label={placeText.search} onPress={search} />
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ underTitle: { marginTop: -GAP.xl } });
