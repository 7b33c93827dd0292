import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

import { goBack } from './RootStack';

export function GoneScreen({ what = 'page' }: { what?: 'book' | 'list' | 'page' }) {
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
