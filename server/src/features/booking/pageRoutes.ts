import { applyCancellation, EditContext, hasBookingEnded } from '@daylark/core';
import { type RequestHandler, type Response, Router } from 'express';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { servePageScript } from '../../html/servePageScript.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { CALENDAR_FILE_NAME, createCalendarFile } from './calendarFile.ts';
import { findBookingByToken, getGuestPath, type GuestBooking } from './guestBooking.ts';
import { findLinkBySlug, findRebookingUrl, isLinkOpen } from './linkRecords.ts';
import {
  renderCancellationPage,
  renderCancelledPage,
  renderConfirmationPage,
  renderEndedPage,
} from './pages/bookingPages.ts';
import { renderLinkPage } from './pages/linkPage.ts';
import { renderInactivePage, renderNotFoundPage } from './pages/unavailablePages.ts';

type BookingHandler = (guestBooking: GuestBooking, response: Response) => unknown;

function cancelAsGuest(
  dependencies: Dependencies,
  { booking, owner }: GuestBooking,
): Promise<void> {
  return runUserTransaction(dependencies, owner.id, async (tx) => {
    const changes = await new RecordLoader(tx).runWithRecords((records) => {
      const context = new EditContext(records, tx.now);
      if (hasBookingEnded(context.getRecord('booking', booking.id), tx.now)) return [];
      applyCancellation(context, booking.id, 'guest');
      return context.listChanges();
    });
    await tx.saveChanges(changes);
  });
}

/** No GET changes anything, because mail scanners and link previews request these URLs too. */
export function createGuestPageRouter(dependencies: Dependencies): Router {
  const { clock, config, database } = dependencies;
  const router = Router();

  function handleBooking(handler: BookingHandler): RequestHandler {
    return async (request, response) => {
      const guestBooking = await findBookingByToken(database, request.params.token);
      if (guestBooking) await handler(guestBooking, response);
      else response.status(404).send(renderNotFoundPage());
    };
  }

  router.get('/scripts/booking.js', servePageScript('bookingPage'));

  router.get('/book/:slug', async (request, response) => {
    const publicLink = await findLinkBySlug(dependencies, request.params.slug);
    if (!publicLink) {
      response.status(404).send(renderNotFoundPage());
    } else if (await isLinkOpen(dependencies, publicLink)) {
      response.send(renderLinkPage(publicLink, config.publicUrl, clock.now()));
    } else {
      response.send(renderInactivePage(publicLink));
    }
  });

  router.get(
    '/bookings/:token',
    handleBooking(async (guestBooking, response) => {
      const { booking } = guestBooking;
      if (booking.status === 'cancelled') {
        const rebookingUrl = await findRebookingUrl(dependencies, booking.linkId);
        response.send(renderCancelledPage(guestBooking, rebookingUrl));
      } else if (hasBookingEnded(booking, clock.now())) {
        response.send(renderEndedPage(guestBooking));
      } else {
        response.send(renderConfirmationPage(guestBooking));
      }
    }),
  );

  router.get(
    `/bookings/:token/${CALENDAR_FILE_NAME}`,
    handleBooking((guestBooking, response) => {
      const options = { method: 'PUBLISH', config, now: clock.now() } as const;
      response.attachment(CALENDAR_FILE_NAME).send(createCalendarFile(guestBooking, options));
    }),
  );

  router
    .route('/bookings/:token/cancel')
    .get(
      handleBooking((guestBooking, response) => {
        const { booking } = guestBooking;
        if (booking.status === 'cancelled' || hasBookingEnded(booking, clock.now())) {
          response.redirect(getGuestPath(booking));
        } else {
          response.send(renderCancellationPage(guestBooking));
        }
      }),
    )
    .post(
      handleBooking(async (guestBooking, response) => {
        await cancelAsGuest(dependencies, guestBooking);
        response.redirect(303, getGuestPath(guestBooking.booking));
      }),
    );

  return router;
}
