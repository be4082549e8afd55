import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { SYNC_TEXT } from '@Constants/Text/sync';
import type { ConfirmOptions } from '@Contexts/OverlayContext';
import { getEditEntity } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';
import { useServices } from '@Hooks/useServices';
import { useToday } from '@Hooks/useToday';
import type { EditQueue } from '@Store/editQueue';
import { selectEditQueue } from '@Store/selectors';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useState } from 'react';

/** A large account is several megabytes, too much for the default timeout on a slow connection. */
const EXPORT_TIMEOUT_MS = 60_000;

const MAX_NAMED_SUBJECT_COUNT = 5;

const EXPORT_FORMATS = {
  json: { path: '/v1/account/export', mimeType: 'application/json' },
  ics: { path: '/v1/account/events.ics', mimeType: 'text/calendar' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

function getGapConfirmation(edits: EditQueue): ConfirmOptions {
  const text = SETTINGS_TEXT.exportGap;
  const subjects = [
    ...new Set(edits.map(({ edit, title }) => SYNC_TEXT.subject(getEditEntity(edit), title))),
  ];
  const omitted = subjects.splice(MAX_NAMED_SUBJECT_COUNT);
  if (omitted.length > 0) subjects.push(text.moreSubjects(omitted.length));
  return { title: text.title(edits.length), text: text.text(subjects), confirmLabel: text.confirm };
}

export function useDataExport(format: ExportFormat): {
  isExporting: boolean;
  exportData: () => void;
} {
  const { api, store, requestSync } = useClient();
  const confirm = useConfirm();
  const { fileShare } = useServices();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    const { path, mimeType } = EXPORT_FORMATS[format];
    // Queued edits go first, so that the file includes them.
    await requestSync();
    const unsyncedEdits = selectEditQueue(store.getState());
    const { data } = await api.get<string | object>(path, { timeout: EXPORT_TIMEOUT_MS });
    if (unsyncedEdits.length > 0 && !(await confirm(getGapConfirmation(unsyncedEdits)))) return;
    const text = typeof data === 'string' ? data : JSON.stringify(data, null, 2);
    await fileShare.shareFile({ name: `daylark-${today}.${format}`, mimeType, text });
  }

  return {
    isExporting,
    exportData() {
      setIsExporting(true);
      shareExport()
        .catch((error) =>
          showNotice({ text: SETTINGS_TEXT.exportFailed(getErrorText(error)), tone: 'error' }),
        )
        .finally(() => setIsExporting(false));
    },
  };
}
