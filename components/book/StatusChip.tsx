import { AppText } from '@/components/ui/AppText';
import { STATUS_LABELS } from '@/formats/labels';
import { useColors } from '@/hooks/useColors';
import type { Status } from '@/rules/model';

import { tagStyle } from './tagStyle';

export function StatusChip({ status }: { status: Status }) {
  const fill = useColors()[`${status}Fill`];
  return (
    <AppText
      type="tag"
      color={status}
      style={[tagStyle, { backgroundColor: fill, borderColor: fill }]}
    >
      {STATUS_LABELS[status]}
    </AppText>
  );
}
