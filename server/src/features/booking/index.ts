import { Router } from 'express';

import type { Mail } from '../../adapters/smtp.ts';
import type { Feature } from '../../dependencies.ts';
import { createGuestApiRouter } from './apiRoutes.ts';
import { bookedEventListener } from './bookedEventListener.ts';
import { calendarDeletionListener, deleteUnsentLinks } from './linkMaintenance.ts';
import { FINAL_CANCELLATION_JOB } from './mail/finalCancellations.ts';
import {
  BOOKING_MAIL_JOB,
  bookingMailListener,
  type MailPayload,
  sendBookingMail,
} from './mail/mailJobs.ts';
import {
  enqueueStaleCalendarMails,
  sendStaleCalendarMail,
  STALE_CALENDAR_JOB,
  type StaleCalendarPayload,
} from './mail/staleCalendarMail.ts';
import { createGuestPageRouter } from './pageRoutes.ts';

export const bookingFeature: Feature = {
  createPublicRouter: (dependencies) =>
    Router().use(createGuestApiRouter(dependencies), createGuestPageRouter(dependencies)),
  createJobs: (dependencies) => ({
    [BOOKING_MAIL_JOB]: (payload) => sendBookingMail(dependencies, payload as MailPayload),
    [FINAL_CANCELLATION_JOB]: (payload) => dependencies.mailer.sendMail(payload as Mail),
    [STALE_CALENDAR_JOB]: (payload) =>
      sendStaleCalendarMail(dependencies, payload as StaleCalendarPayload),
  }),
  jobGroups: {
    [BOOKING_MAIL_JOB]: 'mail',
    [FINAL_CANCELLATION_JOB]: 'mail',
    [STALE_CALENDAR_JOB]: 'mail',
  },
  periodicJobs: [
    { name: 'deleteUnsentLinks', cron: '41 3 * * *', run: deleteUnsentLinks },
    { name: 'enqueueStaleCalendarMails', cron: '*/15 * * * *', run: enqueueStaleCalendarMails },
  ],
  changeListeners: [bookedEventListener, bookingMailListener, calendarDeletionListener],
};
