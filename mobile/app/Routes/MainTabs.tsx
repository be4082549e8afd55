import { AssistantSheet } from '@Features/Assistant/AssistantSheet';
import { useAssistant } from '@Features/Assistant/hooks/useAssistant';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '@Screens/Calendar/CalendarScreen';
import { HomeScreen } from '@Screens/Home/HomeScreen';
import { LifeScreen } from '@Screens/Life/LifeScreen';
import { ShareScreen } from '@Screens/Share/ShareScreen';
import type { TabParamList } from '@Types/navigation';
import type { ReactElement } from 'react';

import { renderScreenLayout } from './ScreenLayout';
import { LarkButton } from './TabBar/LarkButton';
import { TabBar } from './TabBar/TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const SCREEN_OPTIONS = { headerShown: false, lazy: true, freezeOnBlur: true };

/** Holds the sheet's state, so that opening it does not re-render the navigator. */
function LarkAction(): ReactElement {
  const assistant = useAssistant();
  return (
    <>
      <LarkButton {...assistant.holdProps} onPress={assistant.openSheet} />
      <AssistantSheet assistant={assistant} />
    </>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} centerButton={<LarkAction />} />;
}

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Share" component={ShareScreen} />
      <Tab.Screen name="Life" component={LifeScreen} />
    </Tab.Navigator>
  );
}
