import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { GoneScreen } from '@/components/shell/GoneScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { MenuSheet, pickItems } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { FORMAT_LABELS, type ExportRequest, type Format } from '@/formats/exports';
import { optionsOf } from '@/formats/labels';
import { lastBackupPhrase } from '@/formats/phrases';
import { SCOPE_LABELS, type Scope } from '@/formats/report';
import { useSay } from '@/hooks/calendar';
import { useLibrary, useLineup } from '@/hooks/data';
import { useSheets } from '@/hooks/sheets';
import { useBusy } from '@/hooks/useBusy';
import { useTransfer } from '@/hooks/useTransfer';

import { ImportSection } from './ImportSection';

export function ExportScreen() {
  const params = useLocalSearchParams<{ listId?: string }>();
  const say = useSay();
  const sheets = useSheets();
  const { lineups, settings } = useLibrary();
  const { exportFile } = useTransfer();
  const [busy, whileBusy] = useBusy();
  const [request, setRequest] = useState<ExportRequest>(
    params.listId
      ? { scope: 'list', format: 'txt', listId: params.listId }
      : { scope: 'all', format: 'json', listId: lineups[0]?.list.id ?? null },
  );
  const { scope, format, listId } = request;
  const list = useLineup(listId ?? undefined)?.list;
  if (listId && !list) return <GoneScreen what="list" />;

  // A backup is always all the data, so each choice moves the other when it must.
  const setScope = (next: Scope) =>
    setRequest({
      listId,
      scope: next,
      format: next !== 'all' && format === 'json' ? 'csv' : format,
    });
  const setFormat = (next: Format) =>
    setRequest({ listId, format: next, scope: next === 'json' ? 'all' : scope });

  function chooseList() {
    const options = lineups.map(({ list: { id, name } }) => ({ value: id, label: name }));
    const items = pickItems(options, listId, (id) => setRequest({ ...request, listId: id }));
    sheets.open(<MenuSheet title="Which list?" items={items} />);
  }

  const scopes = optionsOf(SCOPE_LABELS).filter(({ value }) => list || value !== 'list');
  return (
    <Screen>
      <Section icon="share-outline" title="Export">
        <Card>
          <Choices label="Scope" options={scopes} value={scope} onChange={setScope} />
          {scope === 'list' && list && (
            <Button
              title={list.name}
              about="choose another list"
              icon="chevron-down"
              variant="outlined"
              onPress={chooseList}
            />
          )}
          <Choices
            label="Format"
            options={optionsOf(FORMAT_LABELS)}
            value={format}
            onChange={setFormat}
          />
          <AppText type="label" color="inkSoft">
            {format === 'json'
              ? `Holds everything, and can be imported. ${lastBackupPhrase(settings.lastExportAt, say)}.`
              : 'For reading, printing or a spreadsheet. It cannot be imported.'}
          </AppText>
          <Button title="Export" busy={busy} onPress={() => whileBusy(() => exportFile(request))} />
        </Card>
      </Section>
      <ImportSection />
    </Screen>
  );
}
