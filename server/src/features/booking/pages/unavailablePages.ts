import { renderNoticePage } from '../../../html/renderPage.ts';
import type { PublicLink } from '../linkRecords.ts';

export function renderNotFoundPage(): string {
  return renderNoticePage(
    {
      heading: 'We can’t find that link',
      paragraphs: [
        'It may have been removed. Check that you have all of it, or ask for a new one.',
      ],
    },
    { pose: 'sleeping' },
  );
}

/** A paused link and an expired subscription read the same, since billing is the owner's business. */
export function renderInactivePage({ link, owner, loader }: PublicLink): string {
  const isUsed = loader.records.slotOffer.get(link.offerId ?? '')?.status === 'accepted';
  const cause = isUsed
    ? 'One of these times has already been picked.'
    : 'This link is closed for now.';
  return renderNoticePage(
    {
      heading: 'Not accepting bookings',
      paragraphs: [
        `${cause} Ask ${owner.name ?? 'the person who sent it'} if you need another time.`,
      ],
    },
    { pose: 'sleeping' },
  );
}
