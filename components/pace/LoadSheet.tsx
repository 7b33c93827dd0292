import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { overLimitPhrase, perDay } from '@/formats/phrases';
import { useSay, useToday } from '@/hooks/calendar';
import { useLibrary } from '@/hooks/data';
import { readingLoad, sharedBooks } from '@/rules/load';

import { PlanSwitch } from './PlanSwitch';

const AT_A_TIME = 8;

export function LoadSheet() {
  const say = useSay();
  const today = useToday();
  const { lineups, settings } = useLibrary();
  const [shown, setShown] = useState(AT_A_TIME);
  const limit = settings.comfortPagesPerDay;
  const load = readingLoad(lineups, limit, today);
  const planned = lineups.filter(({ plan }) => plan);
  const shared = sharedBooks(lineups, today);
  return (
    <Sheet title="Reading load" subtitle={`${perDay(load.pages, say)}, summed over active plans`}>
      {load.overLimit && <Notice message={overLimitPhrase(load.pages, limit, say)} />}
      {planned.length === 0 && (
        <AppText color="inkSoft">
          No plans yet. Open a list and choose Pace Planner to make one.
        </AppText>
      )}
      {planned.slice(0, shown).map((lineup) => (
        <PlanSwitch key={lineup.list.id} lineup={lineup} title={lineup.list.name} />
      ))}
      {shared.length > 0 && (
        <AppText type="overline" color="inkSoft" role="heading">
          Counted in more than one plan
        </AppText>
      )}
      {shared.slice(0, shown).map(({ book, lists }) => (
        <AppText key={book.id} type="label">
          {book.title}: {lists.map((list) => list.name).join(', ')}
        </AppText>
      ))}
      {Math.max(planned.length, shared.length) > shown && (
        <Button title="Show more" variant="text" onPress={() => setShown(shown + 2 * AT_A_TIME)} />
      )}
    </Sheet>
  );
}
