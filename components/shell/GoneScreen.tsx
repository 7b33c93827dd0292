import { useIsFocused } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { goBack } from './RootStack';

export function GoneScreen({ what = 'page' }: { what?: 'book' | 'list' | 'page' }) {
  // A screen that deleted its own subject is already sliding away.
  if (!useIsFocused()) return null;
  return (
    <Screen>
      <EmptyState
        icon="help-outline"
        title={`This ${what} is gone`}
        message="It may have been deleted."
      >
        <Button title="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
