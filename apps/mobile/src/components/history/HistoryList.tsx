import type { Profile } from '@catkin/core/account/account';
import type { DiarySlice, LogWithAir } from '@catkin/core/diary/log';
import { totalSeverity } from '@catkin/core/diary/symptoms';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { useAccount } from '../../hooks/use-account';
import { useDiaryPages } from '../../hooks/use-diary';
import { useLocalDate } from '../../hooks/use-now';
import { dateText } from '../../i18n/dates';
import { historyText, logText } from '../../i18n/logging';
import { reportText } from '../../i18n/report';
import { unmarkClearDay } from '../../services/one-tap';
import { announce, openQuickLog } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { Column, Row } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { ListGap, pageStyles } from '../kit/Page';
import { Placeholder } from '../kit/Placeholder';
import { ActionRow } from '../kit/Rows';
import { Words } from '../kit/Words';
import { LogRow } from './LogRow';

type Item = { key: string } & (
  | { kind: 'day'; date: string; severity: number }
  | { kind: 'clearDay'; date: string }
  | { kind: 'log'; entry: LogWithAir }
);

function itemsOf({ logs, clearDays }: DiarySlice): Item[] {
  const dates = new Set([...logs.map(({ log }) => log), ...clearDays].map(({ localDate }) => localDate));
  return [...dates]
    .sort()
    .reverse()
    .flatMap((date): Item[] => {
      const entries = logs.filter(({ log }) => log.localDate === date);
      const day: Item = {
        key: date,
        kind: 'day',
        date,
        severity: totalSeverity(entries.flatMap(({ log }) => log.entries)),
      };
      if (entries.length === 0) return [day, { key: `clear ${date}`, kind: 'clearDay', date }];
      return [day, ...entries.map((entry): Item => ({ key: entry.log.id, kind: 'log', entry }))];
    });
}

export function HistoryList({ profile }: { profile: Profile }): ReactElement {
  const account = useAccount();
  const today = useLocalDate();
  const { data, status, refetch, hasNextPage, fetchNextPage } = useDiaryPages(profile.id);
  const items = useMemo(() => data?.pages.flatMap(itemsOf) ?? [], [data]);
  const credit = data?.pages[0]?.logs.find(({ snapshot }) => snapshot?.credit)?.snapshot?.credit;

  function draw({ item }: { item: Item }): ReactElement {
    if (item.kind === 'log') return <LogRow {...item.entry} />;
    const day = dateText.relative(item.date, today);
    if (item.kind === 'day') {
      return (
        <Row spread style={styles.day}>
          <Words variant="strong" level={2}>
            {day}
          </Words>
          <Words variant="small">{historyText.dayTotal(item.severity)}</Words>
        </Row>
      );
    }
    const unmark = async (): Promise<void> =>
      announce(historyText.unmarked, await unmarkClearDay(account, profile.id, item.date));
    return (
      <Card tight>
        <Row wrap spread>
          <GlyphLine icon="happy-outline">{historyText.clearDay}</GlyphLine>
          <Button
            kind="link"
            label={historyText.unmark}
            spokenLabel={historyText.unmarkDay(day)}
            onPress={unmark}
          />
        </Row>
      </Card>
    );
  }

  const states = {
    pending: <Placeholder heights={[88, 88, 88]} />,
    error: <Notice icon="alert-circle-outline" title={historyText.unreadable} onRetry={refetch} />,
    success: (
      <Notice
        icon="leaf-outline"
        {...historyText.empty}
        action={{ icon: 'add', label: logText.title, onPress: openQuickLog }}
      />
    ),
  };
  return (
    <FlatList
      data={items}
      renderItem={draw}
      initialNumToRender={10}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponentStyle={pageStyles.listGap}
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={states[status]}
      ListHeaderComponent={
        <Column>
          <Card tinted tight>
            <ActionRow
              icon="analytics-outline"
              label={historyText.report(profile.name)}
              detail={historyText.reportHint}
              onPress={() => router.navigate('/report')}
            />
          </Card>
          {credit ? <Words variant="caption">{reportText.credit([credit])}</Words> : null}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: GAP.sm } });
