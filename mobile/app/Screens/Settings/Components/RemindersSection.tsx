import type { IconName } from '@Components/Icon';
import { OptionSheet } from '@Components/OptionSheet';
import { SwitchRow } from '@Components/SwitchRow';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatDuration } from '@daylark/core';
import { useLiveActivitySetting } from '@Features/Widgets/hooks/useLiveActivitySetting';
import { useReminderSettings } from '@Features/Widgets/hooks/useReminderSettings';
import type { ReactElement } from 'react';

import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';

/** Minutes of notice; null is off. */
type LeadMin = number | null;

type LeadRowProps = {
  icon: IconName;
  title: string;
  choices: readonly LeadMin[];
  value: LeadMin;
  onChange: (value: LeadMin) => void;
};

const BLOCK_LEAD_CHOICES = [null, 0, 5, 10, 15, 30];
const DUE_LEAD_CHOICES = [null, 0, 15, 30, 60, 120, 240];

function formatLead(leadMin: LeadMin): string {
  if (leadMin === null) return SETTINGS_TEXT.reminderOff;
  if (leadMin === 0) return SETTINGS_TEXT.reminderOnTime;
  return SETTINGS_TEXT.reminderLead(formatDuration(leadMin));
}

function LeadRow({ choices, value, onChange, ...rowProps }: LeadRowProps): ReactElement {
  return (
    <PickerRow
      {...rowProps}
      iconColor="success"
      value={formatLead(value)}
      renderSheet={(sheetProps) => (
        <OptionSheet
          {...sheetProps}
          options={choices.map((choice) => ({ value: choice, label: formatLead(choice) }))}
          value={value}
          onSelect={onChange}
        />
      )}
    />
  );
}

export function RemindersSection(): ReactElement {
  const [settings, setSettings] = useReminderSettings();
  const [isLiveActivityEnabled, setIsLiveActivityEnabled] = useLiveActivitySetting();

  return (
    <SettingsSection title={SETTINGS_TEXT.remindersSection} footnote={SETTINGS_TEXT.remindersHint}>
      <LeadRow
        icon="alarm"
        title={SETTINGS_TEXT.blockReminder}
        choices={BLOCK_LEAD_CHOICES}
        value={settings.blockLeadMin}
        onChange={(blockLeadMin) => setSettings({ ...settings, blockLeadMin })}
      />
      <LeadRow
        icon="flag-outline"
        title={SETTINGS_TEXT.dueReminder}
        choices={DUE_LEAD_CHOICES}
        value={settings.dueLeadMin}
        onChange={(dueLeadMin) => setSettings({ ...settings, dueLeadMin })}
      />
      <SwitchRow
        icon="calendar-today-outline"
        iconColor="success"
        title={SETTINGS_TEXT.dueDateReminder}
        subtitle={SETTINGS_TEXT.dueDateReminderHint}
        value={settings.remindsOnDueDate}
        onChange={(remindsOnDueDate) => setSettings({ ...settings, remindsOnDueDate })}
      />
      <SwitchRow
        icon="timer-outline"
        iconColor="success"
        title={SETTINGS_TEXT.liveActivity}
        subtitle={SETTINGS_TEXT.liveActivityHint}
        value={isLiveActivityEnabled}
        onChange={setIsLiveActivityEnabled}
      />
    </SettingsSection>
  );
}
