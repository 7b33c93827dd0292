import { router } from 'expo-router';

import { TargetPassed } from '@/components/pace/TargetPassed';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { dotted, listPhrase, perDay } from '@/formats/phrases';
import { useSay, useToday } from '@/hooks/calendar';
import type { Lineup } from '@/rules/model';
import { listProgress, nextBook } from '@/rules/next';
import { savedForecast, targetPassed } from '@/rules/pace';

export function PathSummary({ lineup }: { lineup: Lineup }) {
  const say = useSay();
  const today = useToday();
  const { list, slots } = lineup;
  const complete = slots.length > 0 && nextBook(lineup) === null;
  const outlook = nextBook(lineup) && savedForecast(lineup, today);
  const pace = outlook
    ? dotted(
        perDay(outlook.rate, say),
        `Done ${say.nthDate(outlook.days)}`,
        outlook.daysLate > 0 && `${say.count(outlook.daysLate, 'day')} late`,
      )
    : !lineup.plan?.active && list.targetDate && `Target date ${say.date(list.targetDate)}`;
  return (
    <Box gap="xs">
      {list.description ? (
        <AppText type="label" color="inkSoft" numberOfLines={3}>
          {list.description}
        </AppText>
      ) : null}
      <Box row gap="xs">
        <Box fill gap="xs">
          <AppText type="label" color="inkSoft">
            {listPhrase(lineup, say)}
          </AppText>
          <ProgressBar label="Finished" value={listProgress(lineup).percent} max={100} />
        </Box>
        <IconButton
          icon="share-outline"
          label="Export this list"
          onPress={() => router.navigate(`/export?listId=${list.id}`)}
        />
      </Box>
      {complete || pace ? (
        <AppText type="label" color={complete ? 'goodInk' : 'accentInk'}>
          {complete ? 'List complete' : pace}
        </AppText>
      ) : null}
      {targetPassed(lineup, today) && <TargetPassed list={list} />}
    </Box>
  );
}
