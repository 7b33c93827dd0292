import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Figures } from '@/components/ui/Figures';
import { Notice } from '@/components/ui/Notice';
import { fixPhrase, lateBooksPhrase, verdictPhrase } from '@/formats/verdict';
import { useSay, useToday } from '@/hooks/calendar';
import { useLibrary } from '@/hooks/data';
import type { Pace } from '@/rules/forms';
import type { Lineup } from '@/rules/model';
import type { Forecast } from '@/rules/pace';
import { judge } from '@/rules/verdict';

import { Timeline } from './Timeline';

type Props = { lineup: Lineup; pace: Pace; outlook: Forecast; onFix: (pace: Pace) => void };

export function Outlook({ lineup, pace, outlook, onFix }: Props) {
  const say = useSay();
  const today = useToday();
  const { lineups, settings } = useLibrary();
  const limit = settings.comfortPagesPerDay;
  const verdict = judge(lineup, pace, outlook, { lineups, limit, today });
  const worrying = verdict.overLimit || outlook.daysLate > 0;
  if (outlook.milestones.length === 0 && !worrying) {
    return (
      <Notice tone="info" message="There are no pages left to plan. Add a book to see dates." />
    );
  }
  return (
    <>
      <Figures
        figures={[
          { value: say.nthDate(outlook.days), label: 'Finish date' },
          { value: say.number(outlook.days), label: 'Days' },
          {
            value: say.number(verdict.required ?? outlook.rate),
            label: verdict.required === null ? 'Pages a day' : 'Required pages a day',
          },
        ]}
      />
      <Notice
        tone={worrying ? 'caution' : 'good'}
        message={verdictPhrase(verdict, outlook, limit, say)}
      >
        {verdict.lateBooks.length > 0 && (
          <AppText type="label">{lateBooksPhrase(verdict, say)}</AppText>
        )}
        {verdict.fixes.map((fix) => (
          <Button
            key={fix.kind}
            title={fixPhrase(fix, say)}
            variant="outlined"
            onPress={() => onFix(fix.pace)}
          />
        ))}
      </Notice>
      {outlook.milestones.length > 0 && <Timeline outlook={outlook} />}
    </>
  );
}
