import { router } from 'expo-router';

import { LoadSheet } from '@/components/pace/LoadSheet';
import { GoalProgress } from '@/components/stats/GoalProgress';
import { Box } from '@/components/ui/Box';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { overLimitPhrase } from '@/formats/phrases';
import { useSay, useToday } from '@/hooks/calendar';
import { useLibrary } from '@/hooks/data';
import { useSheets } from '@/hooks/sheets';
import { yearOf } from '@/rules/days';
import { readingLoad } from '@/rules/load';
import { yearTotals } from '@/rules/stats';

export function TodaySummary() {
  const say = useSay();
  const today = useToday();
  const sheets = useSheets();
  const { lineups, settings, pagesByDay, rows } = useLibrary();
  const limit = settings.comfortPagesPerDay;
  const load = readingLoad(lineups, limit, today);
  const year = yearOf(today);
  const totals = yearTotals(rows.finishedReads, pagesByDay, year);
  return (
    <Box gap="md">
      <Figures
        figures={[
          {
            value: say.number(load.pages),
            label: 'Load, pages a day',
            onPress: () => sheets.open(<LoadSheet />),
          },
          { value: say.number(pagesByDay.get(today) ?? 0), label: 'Pages today' },
          {
            value: say.number(totals.books),
            label: `Books in ${year}`,
            onPress: () => router.navigate('/stats'),
          },
        ]}
      />
      {load.overLimit && <Notice message={overLimitPhrase(load.pages, limit, say)} />}
      <GoalProgress year={year} totals={totals} settings={settings} />
      <Section icon="bookmark" title="Next up" />
    </Box>
  );
}
