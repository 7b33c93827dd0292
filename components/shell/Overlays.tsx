import { Fragment, type ReactNode } from 'react';

import { Box } from '@/components/ui/Box';
import { useOpenSheet } from '@/hooks/sheets';
import { inertProps } from '@/platform/inert';

import { ToastStack } from './ToastStack';

/**
 * Sheets are drawn in the app's own tree, not in a Modal: a Modal is another window, which would
 * hide error toasts, need its own keyboard and gesture handling, and block the iOS share sheet.
 */
export function Overlays({ children }: { children: ReactNode }) {
  const { content, key } = useOpenSheet();
  return (
    <Box fill>
      <Box fill collapsable={false} {...inertProps(content !== null)}>
        {children}
      </Box>
      <Fragment key={key}>{content}</Fragment>
      <ToastStack atTop={content !== null} />
    </Box>
  );
}
