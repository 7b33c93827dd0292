import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { requiredContext } from './context';

type Sheets = {
  /** Replaces the open sheet, if any. `onClosed` runs when this one goes, however it goes. */
  open: (content: ReactElement, onClosed?: () => void) => void;
  close: () => void;
};
type OpenSheet = { content: ReactElement | null; key: number };

const [SheetsContext, useSheets] = requiredContext<Sheets>('Sheets');
const [OpenSheetContext, useOpenSheet] = requiredContext<OpenSheet>('The open sheet');
export { useOpenSheet, useSheets };

export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<OpenSheet>({ content: null, key: 0 });
  const shown = useRef(false);
  const closed = useRef<(() => void) | undefined>(undefined);

  const sheets = useMemo((): Sheets => {
    function show(content: ReactElement | null, onClosed?: () => void) {
      if (!content && !shown.current) return;
      shown.current = content !== null;
      Keyboard.dismiss();
      closed.current?.();
      closed.current = onClosed;
      setSheet(({ key }) => ({ content, key: key + 1 }));
    }
    return { open: show, close: () => show(null) };
  }, []);

  return (
    <SheetsContext value={sheets}>
      <OpenSheetContext value={sheet}>{children}</OpenSheetContext>
    </SheetsContext>
  );
}
