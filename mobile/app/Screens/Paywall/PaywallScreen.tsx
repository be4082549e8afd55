import { Paywall } from '@Features/Pro/Components/Paywall';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

/** The target of a `pro` link. Inside the app, `useOpenPaywall` shows the paywall as an overlay. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  return <Paywall onClose={() => navigation.goBack()} />;
}
