import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createSay, type Say } from '@/formats/say';
import { dayOf, type Day } from '@/rules/days';

import { requiredContext } from './context';

const [TodayContext, useToday] = requiredContext<Day>('Today');
const [SayContext, useSay] = requiredContext<Say>('Say');
export { useSay, useToday };

export function CalendarProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(() => dayOf(new Date()));
  const locale = useLocales()[0].languageTag;
  const say = useMemo(() => createSay(locale, today), [locale, today]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refresh() {
      clearTimeout(timer);
      setToday(dayOf(new Date()));
      timer = setTimeout(refresh, startOfTomorrow().getTime() - Date.now());
    }
    refresh();
    // Timers stop in the background, and the zone may have changed meanwhile.
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return (
    <TodayContext value={today}>
      <SayContext value={say}>{children}</SayContext>
    </TodayContext>
  );
}
