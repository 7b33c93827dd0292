import { useMemo } from 'react';

import { removePlan, savePlan } from '@/actions/plans';
import { AppText } from '@/components/ui/AppText';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PageList } from '@/components/ui/PageList';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { dotted } from '@/formats/phrases';
import { useSay, useToday } from '@/hooks/calendar';
import { useForm } from '@/hooks/useForm';
import { useRun } from '@/hooks/useRun';
import { paceDraft, paceForm } from '@/rules/forms';
import type { Lineup } from '@/rules/model';
import { listProgress } from '@/rules/next';
import { forecast } from '@/rules/pace';

import { MilestoneRow } from './MilestoneRow';
import { Outlook } from './Outlook';
import { PaceFields } from './PaceFields';
import { PlanSwitch } from './PlanSwitch';

export function PacePlanner({ lineup }: { lineup: Lineup }) {
  const { list, plan } = lineup;
  const say = useSay();
  const today = useToday();
  const run = useRun();
  const schema = useMemo(() => paceForm(today), [today]);
  const form = useForm(schema, paceDraft(list, plan));
  const leave = useLeaveGuard(form.dirty);
  const pace = form.value;
  const outlook = useMemo(() => pace && forecast(lineup, pace, today), [lineup, pace, today]);

  const save = () => form.submit(async (value) => (await run(savePlan(list.id, value))) && leave());
  const remove = async () => (await run(removePlan(list.id), 'Plan removed')) && leave();

  return (
    <Screen
      fixed
      footer={
        <>
          {plan && <Button title="Remove plan" variant="danger" grow onPress={remove} />}
          <Button title="Save" grow onPress={save} />
        </>
      }
    >
      <PageList
        data={outlook?.milestones}
        initialNumToRender={3}
        windowSize={3}
        keyExtractor={({ book }) => book.id}
        renderItem={({ item }) => (
          <MilestoneRow {...item} late={item.day > (outlook?.daysAllowed ?? 0)} />
        )}
        ListHeaderComponent={
          <Box gap="md">
            <AppText type="strong" role="heading">
              {dotted(list.name, `${say.count(listProgress(lineup).remaining, 'page')} left`)}
            </AppText>
            <PaceFields form={form} />
            {pace && outlook && (
              <Outlook
                lineup={lineup}
                pace={pace}
                outlook={outlook}
                onFix={(fixed) => form.set(paceDraft(list, fixed))}
              />
            )}
            {plan && (
              <Card>
                <PlanSwitch lineup={lineup} title="Use the saved plan" />
              </Card>
            )}
            {outlook && outlook.milestones.length > 0 && (
              <AppText type="overline" color="inkSoft" role="heading">
                Book by book
              </AppText>
            )}
          </Box>
        }
      />
    </Screen>
  );
}
