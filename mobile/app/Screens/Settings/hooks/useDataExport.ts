import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useToday } from '@Hooks/useToday';
import { getErrorText } from '@Utils/getErrorText';
import { showNotice } from '@Utils/showNotice';
import { useState } from 'react';

/** A large account is several megabytes, too much for the default timeout on a slow connection. */
const EXPORT_TIMEOUT_MS = 60_000;

const EXPORT_FORMATS = {
  json: { path: '/v1/account/export', mimeType: 'application/json' },
  ics: { path: '/v1/account/events.ics', mimeType: 'text/calendar' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function useDataExport(format: ExportFormat): {
  isExporting: boolean;
  exportData: () => void;
} {
  const { api, requestSync } = useClient();
  const { fileShare } = useServices();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    const { path, mimeType } = EXPORT_FORMATS[format];
    // Queued edits go first, so that the file includes them.
    await requestSync();
    const { data } = await api.get<string | object>(path, { timeout: EXPORT_TIMEOUT_MS });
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
