import { isFeedDataUsable } from '@catkin/core/forecast/outlook';
import type { CityToday } from '@catkin/core/place/location';
import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { useCityMatches } from '../../hooks/use-cities';
import { useMinute } from '../../hooks/use-now';
import { absenceText } from '../../i18n/air';
import { placeText } from '../../i18n/places';
import { Field } from '../kit/Field';
import { Column } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { ListGap, pageStyles } from '../kit/Page';
import { Placeholder } from '../kit/Placeholder';
import { Words } from '../kit/Words';
import { DataCredit } from '../shell/DataCredit';
import { CityRow, type CityActions } from './CityRow';

const Matches = memo(function Matches({
  query,
  onChoose,
  onStar,
}: CityActions & { query: string }): ReactElement {
  const { reply, matches, savedIds, hasFailed, retry } = useCityMatches(query);
  const now = useMinute();
  const fetchedAt = reply && isFeedDataUsable(reply.fetchedAt, now) ? reply.fetchedAt : null;

  const draw = useCallback(
    ({ item }: { item: CityToday }) => (
      <CityRow
        city={item}
        isSaved={savedIds.has(item.id)}
        hasIndexes={fetchedAt !== null && item.endsAt !== null && Date.parse(item.endsAt) > now}
        onChoose={onChoose}
        onStar={onStar}
      />
    ),
    [savedIds, fetchedAt, now, onChoose, onStar],
  );

  const unavailable = (
    <Notice
      icon="cloud-offline-outline"
      title={absenceText.down}
      body={placeText.unavailable}
      onRetry={retry}
    />
  );
  const waiting = hasFailed ? unavailable : <Placeholder heights={[72, 72, 72, 72]} />;
  return (
    <FlatList
      data={matches}
      renderItem={draw}
      initialNumToRender={8}
      windowSize={3}
      // By position, so that a keystroke rewrites the rows on screen rather than replacing them.
      keyExtractor={(_, position) => String(position)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponentStyle={pageStyles.listGap}
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={reply ? <Notice icon="search" {...placeText.noMatch} /> : waiting}
      ListHeaderComponent={
        reply &&
        (fetchedAt ? (
          <DataCredit fetchedAt={fetchedAt} credit={reply.credit} />
        ) : (
          <Words variant="small">{placeText.noIndexes}</Words>
        ))
      }
    />
  );
});

/** The metro areas, searched as the user types. */
export function CityList(actions: CityActions): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <>
      <Column style={styles.search}>
        <Field
          label={placeText.search}
          hideLabel
          placeholder={placeText.search}
          value={typed}
          onChangeText={setTyped}
          inputMode="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
        />
      </Column>
      {/* The field shows a keystroke first, and the list follows. */}
      <Matches query={useDeferredValue(typed)} {...actions} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GAP.xl, paddingBottom: GAP.sm },
});
