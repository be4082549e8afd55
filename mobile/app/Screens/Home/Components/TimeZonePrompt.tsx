import { Button } from '@Components/Button';
import { PromptCard } from '@Components/PromptCard';
import { HOME_TEXT } from '@Constants/Text/home';
import { formatTime, getTimeZoneCity } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';

import { useTimeZoneOffer } from '../hooks/useTimeZoneOffer';

const TEXT = HOME_TEXT.timeZone;

export function TimeZonePrompt(): ReactElement | null {
  const user = useUser();
  const now = useNow();
  const offer = useTimeZoneOffer();
  if (!offer) return null;

  const { deviceTimeZone, acceptOffer, declineOffer } = offer;
  const deviceCity = getTimeZoneCity(deviceTimeZone);
  const deviceTime = formatTime(now, { ...user, timeZone: deviceTimeZone });

  function switchTimeZone(): void {
    if (acceptOffer()) showNotice({ text: TEXT.switched(deviceCity), tone: 'success' });
  }

  return (
    <PromptCard
      color="warning"
      icon="earth"
      title={TEXT.title(deviceCity)}
      caption={TEXT.text(deviceTime, getTimeZoneCity(user.timeZone), formatTime(now, user))}
    >
      <Button size="small" variant="secondary" label={TEXT.decline} onPress={declineOffer} />
      <Button
        size="small"
        label={TEXT.accept}
        aria-label={TEXT.acceptLabel(deviceCity)}
        onPress={switchTimeZone}
      />
    </PromptCard>
  );
}
