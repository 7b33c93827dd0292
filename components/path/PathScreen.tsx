import { useLocalSearchParams } from 'expo-router';

import { GoneScreen } from '@/components/shell/GoneScreen';
import { useLineup } from '@/hooks/data';

import { ReadingPath } from './ReadingPath';

export function PathScreen() {
  const lineup = useLineup(useLocalSearchParams<{ id: string }>().id);
  return lineup ? <ReadingPath saved={lineup} /> : <GoneScreen what="list" />;
}
