import type { IconName } from '@Components/Icon';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import type { ReactElement } from 'react';

import { type ExportFormat, useDataExport } from '../hooks/useDataExport';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

function ExportRow({ format, icon }: { format: ExportFormat; icon: IconName }): ReactElement {
  const { isExporting, exportData } = useDataExport(format);
  return (
    <ActionRow
      {...SETTINGS_TEXT.exports[format]}
      icon={icon}
      iconColor="success"
      isRunning={isExporting}
      onPress={exportData}
    />
  );
}

export function ExportSection(): ReactElement {
  return (
    <SettingsSection title={SETTINGS_TEXT.dataSection}>
      <ExportRow format="json" icon="tray-arrow-up" />
      <ExportRow format="ics" icon="calendar-export-outline" />
    </SettingsSection>
  );
}
