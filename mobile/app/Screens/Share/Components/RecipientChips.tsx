import { Chip } from '@Components/Chip';
import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import { AUDIENCES, listLatestOffers, type SlotQuery, truncateText } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import type { ReactElement } from 'react';

import type { DraftActions } from '../hooks/useShareDraft';
import { getAudience } from '../shareDraft';

type RecipientChipsProps = { query: SlotQuery; actions: DraftActions };

const AUDIENCE_ICONS = { work: 'briefcase-outline', friends: 'glass-cocktail' } as const;
/** With Work and Friends, these fill one row of a phone. */
const MAX_PEOPLE_COUNT = 2;
const MAX_NAME_LENGTH = 18;

export function AudienceChips({ query, actions }: RecipientChipsProps): ReactElement[] {
  const selectedAudience = getAudience(query);
  return AUDIENCES.map((audience) => (
    <Chip
      key={audience}
      icon={AUDIENCE_ICONS[audience]}
      label={TEXT.audiences[audience]}
      selected={audience === selectedAudience}
      onPress={() => audience !== selectedAudience && actions.setAudience(audience)}
    />
  ));
}

/** The recent recipients, after the current one if that is not among them. */
export function PeopleChips({ query, actions }: RecipientChipsProps): ReactElement[] {
  const { recipientName } = query;
  const slotOffer = useRecordTable('slotOffer');
  const offers = listLatestOffers({ slotOffer }).slice(0, MAX_PEOPLE_COUNT);
  const names = offers.map(({ label }) => label ?? '');
  const isNewName = recipientName !== undefined && !names.includes(recipientName);
  return (isNewName ? [recipientName, ...names] : names).map((name) => {
    const offer = name === recipientName ? undefined : offers.find(({ label }) => label === name);
    return (
      <Chip
        key={name}
        role="checkbox"
        icon="account-outline"
        label={truncateText(name, MAX_NAME_LENGTH)}
        aria-label={TEXT.notices.recipient(name)}
        selected={!offer}
        onPress={() => (offer ? actions.setRecipient(offer) : actions.clearRecipient())}
      />
    );
  });
}
