import { addDays, findWholeDates, toInterval } from '@daylark/core';

import { html } from '../../../html/html.ts';
import type { NoticeAction } from '../../../html/notice.ts';
import { renderLinkButton, renderNoticePage } from '../../../html/renderPage.ts';
import {
  createCancelledNotice,
  getGuestEventTitle,
  getOwnerName,
  listGuestDetails,
} from '../bookingText.ts';
import { CALENDAR_FILE_NAME } from '../calendarFile.ts';
import { getGuestPath, type GuestBooking } from '../guestBooking.ts';

/** Web calendars cannot open a downloaded file, so they get their prefilled event forms. */
function listWebCalendarActions(guestBooking: GuestBooking): NoticeAction[] {
  const { booking, owner } = guestBooking;
  const wholeDates = findWholeDates(toInterval(booking), owner.timeZone);
  const { start, end } = wholeDates
    ? { start: wholeDates.firstDate, end: addDays(wholeDates.lastDate, 1) }
    : booking;
  const title = getGuestEventTitle(guestBooking);
  const dates = `${start}/${end}`.replace(/[-:]|\.\d+/g, '');
  const subject = encodeURIComponent(title);
  return [
    {
      label: 'Google',
      url: `https://calendar.google.com/calendar/render?action=TEMPLATE&text=${subject}&dates=${dates}`,
    },
    {
      label: 'Outlook',
      url: `https://outlook.live.com/calendar/0/deeplink/compose?rru=addevent&subject=${subject}&startdt=${start}&enddt=${end}${wholeDates ? '&allday=true' : ''}`,
    },
  ];
}

export function renderConfirmationPage(guestBooking: GuestBooking): string {
  const { booking } = guestBooking;
  const path = getGuestPath(booking);
  const calendarButtons = listWebCalendarActions(guestBooking).map((action) =>
    renderLinkButton(action, 'secondary half'),
  );
  return renderNoticePage(
    {
      heading: 'You’re booked',
      paragraphs: [
        `Your invitation ${booking.mailedSequence === booking.sequence ? 'was sent' : 'is on its way'} to ${booking.guestEmail}.`,
      ],
      details: listGuestDetails(guestBooking),
      action: { label: 'Add to calendar', url: `${path}/${CALENDAR_FILE_NAME}` },
      secondaryAction: { label: 'Cancel booking', url: `${path}/cancel` },
    },
    { pose: 'celebrating', controls: html`${calendarButtons}` },
  );
}

export function renderCancellationPage(guestBooking: GuestBooking): string {
  return renderNoticePage(
    {
      heading: 'Cancel this booking?',
      paragraphs: [
        `We’ll tell ${getOwnerName(guestBooking.owner, 'your host')} and free up the time.`,
      ],
      details: listGuestDetails(guestBooking),
      secondaryAction: { label: 'Keep booking', url: getGuestPath(guestBooking.booking) },
    },
    {
      controls: html`<form class="actions" method="post">
        <button class="button danger">Cancel booking</button>
      </form>`,
    },
  );
}

export function renderCancelledPage(
  guestBooking: GuestBooking,
  rebookingUrl: string | undefined,
): string {
  return renderNoticePage(createCancelledNotice(guestBooking, rebookingUrl), { pose: 'sleeping' });
}

export function renderEndedPage(guestBooking: GuestBooking): string {
  return renderNoticePage(
    { heading: 'This booking has passed', paragraphs: [], details: listGuestDetails(guestBooking) },
    { pose: 'sleeping' },
  );
}
