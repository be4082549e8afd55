import { formatCount, type LimitName, TIER_LIMITS } from '@daylark/core';
import type { StoreOffer } from '@Types/services';

const FREE_LIMITS = TIER_LIMITS.free;

const HEADLINES: Record<LimitName | 'default', { title: string; text: string }> = {
  default: {
    title: 'Room for your whole life',
    text: 'Daily plans and sharing open times stay free.',
  },
  areas: {
    title: 'Make room for every area',
    text: `Daylark Free includes ${formatCount(FREE_LIMITS.areas, 'area')}.`,
  },
  calendarAccounts: {
    title: 'See all your calendars',
    text: `Daylark Free connects ${formatCount(FREE_LIMITS.calendarAccounts, 'calendar account')}.`,
  },
  assistantRequestsPerDay: {
    title: 'Keep talking to Lark',
    text: `Daylark Free includes ${formatCount(FREE_LIMITS.assistantRequestsPerDay, 'request')} a day.`,
  },
  imports: { title: 'Turn a syllabus into tasks', text: 'Imports are part of Daylark Pro.' },
  bookingLinks: { title: 'Let people pick a time', text: 'Booking links are part of Daylark Pro.' },
};

const LIMIT_LABELS: Record<LimitName, string> = {
  calendarAccounts: 'Calendar accounts',
  areas: 'Areas',
  assistantRequestsPerDay: 'Lark requests a day',
  imports: 'PDF and photo import',
  bookingLinks: 'Booking links',
};

export const PRO_TEXT = {
  title: 'Daylark Pro',
  headlines: HEADLINES,
  limitLabels: LIMIT_LABELS,
  comparisonTitle: 'What you get',
  free: 'Free',
  pro: 'Pro',
  comparison: (label: string, freeLimit: number) =>
    freeLimit > 0 ? `${label}: ${freeLimit} on Free, unlimited on Pro` : `${label}: only on Pro`,
  offersLabel: 'Billing period',
  periods: { month: 'Monthly', year: 'Annual' },
  perPeriod: { month: 'a month', year: 'a year' },
  saving: (percent: number) => `Save ${percent}%`,
  trial: (dayCount: number) => `${formatCount(dayCount, 'day')} free`,
  cancelAnyTime: 'Cancel any time',
  purchase: ({ trialDays, priceText, period }: StoreOffer) =>
    trialDays ? `Start ${trialDays}-day free trial` : `Subscribe for ${priceText} a ${period}`,
  terms: ({ trialDays, priceText, period }: StoreOffer) =>
    trialDays
      ? `Free for ${formatCount(trialDays, 'day')}, then ${priceText} a ${period}. Renews until you cancel in your app store.`
      : `Billed today. Renews at ${priceText} a ${period} until you cancel in your app store.`,
  dataPromise: 'If Pro ends, everything you made stays yours.',
  restore: 'Restore purchases',
  loadingOffers: 'Getting prices…',
  offersFailed: 'Can’t get prices from the store.',
  unavailable: 'Purchases aren’t available in this version of Daylark.',
  offline: 'You’re offline. Connect to subscribe or restore.',
  outcomes: {
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    pending: 'Your purchase is waiting for approval. Pro starts by itself once it goes through.',
    failed: 'The store couldn’t finish that. Please try again.',
    unverified:
      'Your purchase is safe, but we can’t confirm it yet. We’ll keep trying, so there’s no need to buy again.',
    notFound: 'This store account has no subscription to restore.',
    expired: 'Your subscription has ended. Pick a plan to start again.',
  },
  checkAgain: 'Check again',
  successTitle: 'You’re on Pro',
  successText: 'Every limit is lifted, on all your devices.',
  continue: 'Continue',
  continueFree: 'Keep planning',
  seePro: 'See Pro',
  upgrade: 'Upgrade',
  upgradeToSave: (limitText: string) =>
    `${limitText} This one is kept on your phone until you upgrade.`,
  getPro: 'Get Daylark Pro',
  pitch: 'Unlimited calendars, areas and Lark',
  active: 'Everything is unlocked',
  activeUntil: (date: string) => `Active until ${date}`,
  trialUntil: (date: string) => `Free trial until ${date}`,
  endedOn: (date: string) => `Pro ended on ${date}. All your data is still here.`,
  manageHint: 'Change or cancel it in your app store’s subscriptions.',
};
