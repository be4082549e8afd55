import { APP_URL } from '@Constants/links';
import { isLocalDate } from '@daylark/core';
import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from '@Types/navigation';
import { Linking } from 'react-native';

const DATE_PARAMS = { parse: { date: (text: string) => (isLocalDate(text) ? text : undefined) } };

/** `initialFields` is an object that only the app passes, so a link neither carries nor sets it. */
const EDITOR_PARAMS = {
  parse: { initialFields: () => undefined },
  stringify: { initialFields: () => '' },
};

export const LINKING: LinkingOptions<RootStackParamList> = {
  // The system delivers an https link only from the verified host in app.config.ts.
  prefixes: [APP_URL, 'https://*'],
  // The default discards a launch URL that takes over 150 ms to arrive, as on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Onboarding: 'onboarding',
      Tabs: {
        screens: {
          Home: '',
          Calendar: { path: 'calendar', ...DATE_PARAMS },
          Share: { path: 'share', ...DATE_PARAMS },
          Life: 'life',
        },
      },
      PlanReview: {
        path: 'plan',
        parse: { ...DATE_PARAMS.parse, isReplan: (text: string) => text === 'true' },
      },
      EventEditor: { path: 'event', ...EDITOR_PARAMS },
      TaskEditor: { path: 'task', ...EDITOR_PARAMS },
      GoalEditor: { path: 'goal', ...EDITOR_PARAMS },
      Offers: 'offers',
      Offer: 'offer',
      Answer: 'answer',
      OfferSent: 'offer-sent',
      CalendarAccounts: { path: 'calendars', alias: ['calendar-connected'] },
      Area: 'area',
      Board: 'board',
      Goal: 'goal-progress',
      Search: 'search',
      Tasks: 'tasks',
      Paywall: 'pro',
      BookingLinks: 'booking-links',
      BookingLinkEditor: 'booking-link',
      Import: 'import',
      Settings: 'settings',
    },
  },
};
