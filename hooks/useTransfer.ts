import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { readCounts, readEverything } from '@/actions/reads';
import { updateSettings } from '@/actions/settings';
import { checkBackupSize, readBackup, type Backup } from '@/formats/backup';
import { writeExport, type ExportRequest } from '@/formats/exports';
import { deleteSetAside } from '@/platform/database';
import { deleteCachedFiles, pickFile, shareFile } from '@/platform/files';
import { emptyTables, type Table, type Tables } from '@/rules/model';
import { attempt, type Attempt } from '@/rules/refusal';

import { useSay } from './calendar';
import { useEra, useStore } from './data';
import { useToaster } from './toasts';
import { SAVE_FAILED, useGuarded, useRun } from './useRun';

export type ImportPreview = { backup: Backup; present: Record<Table, number> };

/** Moves all the data at once: out to a file, in from a backup, or away for good. */
export function useTransfer() {
  const store = useStore();
  const cache = useQueryClient();
  const [, nextEra] = useEra();
  const toaster = useToaster();
  const guarded = useGuarded();
  const run = useRun();
  const say = useSay();

  /** Afterwards nothing of the old data is left in toasts, cached reads or open screens. */
  const replaceWith = (tables: Tables) =>
    guarded(SAVE_FAILED, async () => {
      await store.replaceAll(tables);
      toaster.clear();
      cache.removeQueries({ type: 'inactive' });
      await cache.invalidateQueries();
      nextEra();
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/');
      return true;
    });

  return {
    exportFile: (request: ExportRequest) =>
      guarded('Could not export.', async () => {
        const now = new Date();
        const tables = await store.repository.read(readEverything);
        await shareFile(writeExport(tables, request, now, say));
        if (request.format === 'json')
          await run(updateSettings({ lastExportAt: now.toISOString() }));
      }),

    /** Null when the picker is cancelled. Nothing is written. */
    pickBackup: () =>
      guarded('Could not read that file.', async (): Promise<Attempt<ImportPreview> | null> => {
        const file = await pickFile();
        if (!file) return null;
        try {
          const size = attempt(() => checkBackupSize(file.size));
          if (!size.ok) return size;
          const [text, present] = await Promise.all([
            file.text(),
            store.repository.read(readCounts),
          ]);
          return attempt(() => ({ backup: readBackup(text), present }));
        } finally {
          file.release();
        }
      }),

    async restore({ tables }: Backup): Promise<boolean> {
      if (!(await replaceWith(tables))) return false;
      toaster.show({ message: `Restored ${say.count(tables.books.length, 'book')}` });
      return true;
    },

    async erase(): Promise<boolean> {
      if (!(await replaceWith(emptyTables()))) return false;
      await guarded('Your data is erased, but traces may remain in the app’s files.', async () => {
        deleteCachedFiles();
        await deleteSetAside();
        await store.repository.scrub();
        toaster.show({ message: 'All data erased' });
      });
      return true;
    },
  };
}
