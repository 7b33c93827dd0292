import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { List } from '@/rules/model';

export function TargetPassed({ list }: { list: List }) {
  return (
    <Notice message="Target passed">
      <Button
        title="Choose a new date"
        about={list.name}
        variant="outlined"
        onPress={() => router.navigate(`/pace/${list.id}`)}
      />
    </Notice>
  );
}
