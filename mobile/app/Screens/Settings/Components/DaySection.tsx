import { Button } from '@Components/Button';
import { TimeZoneSheet } from '@Components/Fields/TimeZoneSheet';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatWallTimeRange, getUsualHours } from '@daylark/core';
import { WorkHoursFields } from '@Features/Settings/WorkHoursFields';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import type { ReactElement } from 'react';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { PickerRow } from './PickerRow';
import { SettingsSection } from './SettingsSection';

export function DaySection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const updateUser = useUpdateUser();
  const now = useNow();
  const [city, selectCity] = useTimeZoneCity(user.timeZone);
  const accountCount = useRecordTable('calendarAccount').size;

  return (
    <SettingsSection title={SETTINGS_TEXT.daySection}>
      <PickerRow
        icon="briefcase-clock-outline"
        iconColor="accentBlue"
        title={SETTINGS_TEXT.workHours}
        value={preventLineBreaks(formatWallTimeRange(getUsualHours(user), user.clockFormat))}
        renderSheet={(sheetProps) => (
          <Sheet
            {...sheetProps}
            footer={<Button label={CONTROLS_TEXT.done} onPress={sheetProps.onClose} />}
          >
            <WorkHoursFields settings={user} onChange={updateUser} />
          </Sheet>
        )}
      />
      <PickerRow
        icon="earth"
        iconColor="accentBlue"
        title={SETTINGS_TEXT.timeZone}
        value={city}
        renderSheet={(sheetProps) => (
          <TimeZoneSheet
            {...sheetProps}
            value={user.timeZone}
            now={now}
            onSelect={(timeZone, pickedCity) => {
              selectCity({ timeZone, city: pickedCity });
              updateUser({ timeZone });
            }}
          />
        )}
      />
      <ListRow
        icon="calendar-multiple"
        iconColor="accentBlue"
        title={SETTINGS_TEXT.calendars}
        value={SETTINGS_TEXT.calendarAccounts(accountCount)}
        onPress={() => navigation.navigate('CalendarAccounts')}
      />
    </SettingsSection>
  );
}
