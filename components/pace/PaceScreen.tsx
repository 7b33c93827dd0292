import { useLocalSearchParams } from 'expo-router';

import { GoneScreen } from '@/components/shell/GoneScreen';
import { useLineup } from '@/hooks/data';

import { PacePlanner } from './PacePlanner';

export function PaceScreen() {
  const lineup = useLineup(useLocalSearchParams<{ id: string }>().id);
  return lineup ? <PacePlanner lineup={lineup} /> : <GoneScreen what="list" />;
}
