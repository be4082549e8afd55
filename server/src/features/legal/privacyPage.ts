import type { Config } from '../../config.ts';
import { html } from '../../html/html.ts';
import { renderPage } from '../../html/renderPage.ts';

/** States what the code does. Update it with any change to what is stored, shared or deleted. */
const SECTIONS: Record<string, string[]> = {
  'What Daylark stores': [
    'Your e-mail address, name, time zone, working hours and settings, and whether you have Pro. If you sign in with Apple or Google, the identifier that they give your account.',
    'What you add: tasks, goals, events, plans, the times you offer and booking links.',
    'From calendars you connect, also those on your phone: their names, and each event’s title, time and location, and whether it is busy, repeats or has guests. Descriptions and guest lists are not stored. Access tokens are stored encrypted.',
    'What you ask Lark, as text, for 90 days. A recording is turned into text on the server and is not saved.',
    'A document that you import, until it has been read, or for a day if it cannot be. The list of items found in it is kept for 30 days.',
    'If you book a time as a guest: your name, e-mail address and time zone, for as long as your host has an account.',
  ],
  'What it is used for': [
    'To find your free time, draft your plans, keep your phones and calendars in step, and send sign-in and booking e-mails.',
    'Daylark shows no ads, contains no analytics or tracking, and sets no cookies. It sends nothing to an outside AI service and trains no model on your data.',
    'To limit abuse, requests are counted under a hash of your IP or e-mail address. The counts expire by themselves.',
  ],
  'Who else receives it': [
    'The calendars you connect receive the events and blocks that you save to them.',
    'Anyone with your booking link sees your name, its title and your open times, never your events. A guest who books also gets your e-mail address, unless you hid it with Apple. You get the guest’s.',
    'The operator’s hosting and e-mail providers handle the data in order to run the service.',
    'Daylark’s use of information from Google APIs follows the Google API Services User Data Policy, including its Limited Use requirements.',
  ],
  'Your choices': [
    'Calendars, the microphone, the camera and notifications are optional. Disconnect a calendar in the app, or withdraw a permission in your phone’s settings.',
    'Export your data in Settings.',
    'Delete your account in Settings. That erases your data from the server at once. Events already saved to your own calendars stay there, and a copy can remain in the operator’s backups until they expire. Without the app, write to the address above from your account’s e-mail address.',
  ],
};

export function renderPrivacyPage({ name, email }: Config['operator']): string {
  const sections = Object.entries(SECTIONS).map(
    ([heading, items]) =>
      html`<h2>${heading}</h2>
        <ul>
          ${items.map((text) => html`<li>${text}</li>`)}
        </ul>`,
  );
  return renderPage({
    title: 'Privacy',
    content: html`<main class="document">
      <h1>Privacy</h1>
      <p>
        This Daylark service is run by ${name}. For anything about your data, write to
        <a href="mailto:${email}">${email}</a>.
      </p>
      ${sections}
    </main>`,
  });
}
