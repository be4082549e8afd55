import { formatDuration, formatWeekday, INPUT_LIMITS, WEEKDAYS } from '@daylark/core';

import { type Html, html } from '../../../html/html.ts';
import { renderPage } from '../../../html/renderPage.ts';
import type { PublicLink } from '../linkRecords.ts';
import { renderIcon } from './icons.ts';

/** A longer title is set smaller, so that it does not push the times off a phone's screen. */
const LONG_TITLE_LENGTH = 50;

const WEEKDAY_LABELS = WEEKDAYS.map((weekday) => html`<span>${formatWeekday(weekday)}</span>`);

const TIME_SETTINGS = html`<div class="time-settings">
  <div class="zone">
    ${renderIcon('globe')}
    <select id="zone" aria-label="Time zone"></select>
    ${renderIcon('expand')}
  </div>
  <div id="clock" class="segments" role="radiogroup" aria-label="Clock">
    <label><input type="radio" name="clock" value="12h" /><span>12h</span></label>
    <label><input type="radio" name="clock" value="24h" /><span>24h</span></label>
  </div>
</div>`;

const STATUS_VIEWS = html`<div id="loading-view" class="skeleton muted" role="status">
    Finding open times…
  </div>
  <section id="empty-view" class="state" hidden>
    <img src="/assets/lark-sleeping.svg" alt="" loading="lazy" />
    <h2>No open times right now</h2>
    <p class="muted">Times can open up, so check back later, or ask for another time.</p>
    <button id="refresh" class="button secondary">Check again</button>
  </section>
  <section id="error-view" class="state" hidden>
    <img src="/assets/lark.png" alt="" loading="lazy" />
    <h2>Couldn’t load the times</h2>
    <p id="load-error" class="muted" role="alert"></p>
    <button id="retry" class="button">Try again</button>
  </section>`;

const PICKER_VIEW = html`<div id="picker-view" class="picker" hidden>
  <section id="calendar">
    <div class="section-header">
      <h2 id="month" aria-live="polite"></h2>
      <button id="previous" class="icon-button" aria-label="Earlier dates">
        ${renderIcon('previous')}
      </button>
      <button id="next" class="icon-button" aria-label="Later dates">${renderIcon('next')}</button>
    </div>
    <div class="week caption" aria-hidden="true">${WEEKDAY_LABELS}</div>
    <div id="days" class="week" role="radiogroup" aria-label="Day"></div>
  </section>
  <div id="times" class="times"></div>
</div>`;

function renderField(name: string, label: string, attributes: Html): Html {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" aria-describedby="${name}-error" required ${attributes} />
    <p id="${name}-error" class="field-error"></p>
  </div>`;
}

const FORM_VIEW = html`<form id="form-view" class="form" method="post" novalidate hidden>
  <div class="selection">
    <p><strong id="selected-date"></strong> <span id="selected-time"></span></p>
    <button id="change" class="button text" type="button" aria-label="Change time">Change</button>
  </div>
  ${renderField('guestName', 'Your name', html`autocomplete="name" autocapitalize="words" maxlength="${INPUT_LIMITS.personNameLength}"`)}
  ${renderField('guestEmail', 'E-mail', html`type="email" autocomplete="email" spellcheck="false" maxlength="${INPUT_LIMITS.emailLength}"`)}
  <p id="form-error" class="banner error" role="alert"></p>
  <button id="submit" class="button">Confirm booking</button>
  <p class="caption">We’ll e-mail you an invitation, with a link to cancel.</p>
</form>`;

/** Holds no slots, so it never waits for a provider; `browser/bookingPage.ts` loads them. */
export function renderLinkPage(
  { link, owner, loader }: PublicLink,
  publicUrl: string,
  now: number,
): string {
  const offer = loader.records.slotOffer.get(link.offerId ?? '');
  const duration = formatDuration((offer ?? link).durationMin);
  const invitation = owner.name ? `Pick a time with ${owner.name}` : 'Pick a time';
  return renderPage({
    title: link.title,
    head: html`<meta property="og:title" content="${link.title}" />
      <meta property="og:description" content="${invitation} · ${duration}" />
      <meta property="og:image" content="${publicUrl}/assets/lark.png" />
      <link rel="stylesheet" href="/assets/booking.css" />
      <link rel="stylesheet" href="/assets/booking-picker.css" />
      <script defer src="/scripts/booking.js"></script>`,
    content: html`<main
      id="booking"
      class="booking"
      data-slug="${link.slug}"
      data-now="${now}"
      data-single-use="${String(Boolean(offer))}"
    >
      <div class="summary">
        <div class="host">
          <img src="/assets/lark.png" alt="" />
          <div>
            <p>${invitation}</p>
            <h1 class="${link.title.length > LONG_TITLE_LENGTH && 'long'}">${link.title}</h1>
            <p id="duration" class="duration">${renderIcon('clock')} ${duration}</p>
          </div>
        </div>
        ${TIME_SETTINGS}
      </div>
      <div class="content">
        <noscript><p class="banner">Turn on JavaScript to see the open times.</p></noscript>
        <p id="slot-taken" class="banner" role="alert" tabindex="-1" hidden>
          <strong>Slot taken</strong> That time is no longer free. Pick another; we’ve kept your
          details.
        </p>
        ${STATUS_VIEWS} ${PICKER_VIEW} ${FORM_VIEW}
      </div>
    </main>`,
  });
}
