import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { SuccessView } from '@Components/SuccessView';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { LocalDate } from '@daylark/core';
import { actionStyles } from '@Features/Sharing/actionStyles';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

type SavedScreenProps = ComponentProps<typeof SuccessView> & {
  screenTitle: string;
  /** The day that "View calendar" opens. */
  date: LocalDate;
  onDone: () => void;
};

/** The success screen of an action that wrote events. */
export function SavedScreen({
  screenTitle,
  date,
  onDone,
  ...viewProps
}: SavedScreenProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen
      title={screenTitle}
      footer={
        <View style={actionStyles.row}>
          <Button
            variant="secondary"
            label={SCHEDULE_TEXT.viewCalendar}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date } })}
            style={actionStyles.secondary}
          />
          <Button
            label={CONTROLS_TEXT.done}
            onPress={() => onDone()}
            style={actionStyles.primary}
          />
        </View>
      }
    >
      <SuccessView {...viewProps} />
    </Screen>
  );
}
