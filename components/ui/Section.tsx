import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './Box';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = { icon: IconName; title: string; note?: string; children?: ReactNode };

export function Section({ icon, title, note, children }: Props) {
  return (
    <Box gap="md">
      <Box row gap="md">
        <IconTile icon={icon} />
        <Box fill wrap style={{ justifyContent: 'space-between' }}>
          <AppText type="heading" role="heading">
            {title}
          </AppText>
          {note ? (
            <AppText type="label" color="inkSoft">
              {note}
            </AppText>
          ) : null}
        </Box>
      </Box>
      {children}
    </Box>
  );
}
