import { switchPlan } from '@/actions/plans';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { perDay } from '@/formats/phrases';
import { useSay, useToday } from '@/hooks/calendar';
import { useRun } from '@/hooks/useRun';
import { loadShare } from '@/rules/load';
import type { Lineup } from '@/rules/model';
import { targetPassed } from '@/rules/pace';

export function PlanSwitch({ lineup, title }: { lineup: Lineup; title: string }) {
  const say = useSay();
  const today = useToday();
  const run = useRun();
  const on = lineup.plan?.active === true;
  const share = loadShare(lineup, today);
  const idle = targetPassed(lineup, today) ? 'Target passed' : 'No pages left';
  const detail = share > 0 ? perDay(share, say) : `${on ? idle : 'Off'}, adds 0`;
  return (
    <SwitchRow
      title={title}
      detail={detail}
      on={on}
      onChange={(active) => run(switchPlan(lineup.list.id, active))}
    />
  );
}
