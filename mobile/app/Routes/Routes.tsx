import { PlainScreen } from '@Components/PlainScreen';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useNavigationTheme } from '@Hooks/useNavigationTheme';
import { useServices } from '@Hooks/useServices';
import { NavigationContainer, useLinkTo } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnswerScreen } from '@Screens/Answer/AnswerScreen';
import { AreaScreen } from '@Screens/Area/AreaScreen';
import { BoardScreen } from '@Screens/Board/BoardScreen';
import { BookingLinkEditorScreen } from '@Screens/BookingLinkEditor/BookingLinkEditorScreen';
import { BookingLinksScreen } from '@Screens/BookingLinks/BookingLinksScreen';
import { CalendarAccountsScreen } from '@Screens/CalendarAccounts/CalendarAccountsScreen';
import { DownloadScreen } from '@Screens/Download/DownloadScreen';
import { EventEditorScreen } from '@Screens/EventEditor/EventEditorScreen';
import { GoalScreen } from '@Screens/Goal/GoalScreen';
import { GoalEditorScreen } from '@Screens/GoalEditor/GoalEditorScreen';
import { ImportScreen } from '@Screens/Import/ImportScreen';
import { OfferScreen } from '@Screens/Offer/OfferScreen';
import { OffersScreen } from '@Screens/Offers/OffersScreen';
import { OfferSentScreen } from '@Screens/OfferSent/OfferSentScreen';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '@Screens/Paywall/PaywallScreen';
import { PlanReviewScreen } from '@Screens/PlanReview/PlanReviewScreen';
import { SearchScreen } from '@Screens/Search/SearchScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { SignInScreen } from '@Screens/SignIn/SignInScreen';
import { TaskEditorScreen } from '@Screens/TaskEditor/TaskEditorScreen';
import { TasksScreen } from '@Screens/Tasks/TasksScreen';
import { type AppPhase, selectAppPhase } from '@Store/selectors';
import type { RootStackParamList } from '@Types/navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { LINKING } from './linking';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Opens the screen of a tapped notification or quick action. The navigator must be ready. */
function SystemLinkHandler(): null {
  const { push, quickActions } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => push.receive((path) => linkTo(`/${path}`)), [push, linkTo]);
  useEffect(() => quickActions.receive((path) => linkTo(`/${path}`)), [quickActions, linkTo]);
  return null;
}

export function Routes(): ReactElement {
  const phase = useAppSelector(selectAppPhase);
  // The navigator mounts after these phases, so that a launch link finds its screen registered.
  if (phase === 'starting') return <PlainScreen />;
  if (phase === 'downloading') return <DownloadScreen />;
  return <RootStack phase={phase} />;
}

function RootStack({ phase }: { phase: AppPhase }): ReactElement {
  const theme = useNavigationTheme();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigatorReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {phase === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {phase === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {phase === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="PlanReview" component={PlanReviewScreen} />
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen
              name="TaskEditor"
              component={TaskEditorScreen}
              // A link to another task opens above an unsaved form instead of replacing it.
              getId={({ params }) => params?.taskId ?? 'new'}
            />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="Offers" component={OffersScreen} />
            <Stack.Screen name="Offer" component={OfferScreen} />
            <Stack.Screen name="Answer" component={AnswerScreen} />
            <Stack.Screen name="OfferSent" component={OfferSentScreen} />
            <Stack.Screen name="CalendarAccounts" component={CalendarAccountsScreen} />
            <Stack.Screen name="Area" component={AreaScreen} />
            <Stack.Screen name="Board" component={BoardScreen} />
            <Stack.Screen name="Goal" component={GoalScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Tasks" component={TasksScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="BookingLinks" component={BookingLinksScreen} />
            <Stack.Screen name="BookingLinkEditor" component={BookingLinkEditorScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        )}
      </Stack.Navigator>
      {phase === 'ready' && isNavigatorReady && <SystemLinkHandler />}
    </NavigationContainer>
  );
}
