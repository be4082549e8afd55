import { LarkHero } from '@Components/LarkHero';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { OnboardingForm } from '../hooks/useOnboardingSettings';
import type { PageSize } from '../hooks/usePager';
import type { OnboardingPageConfig } from '../pages';
import { useStyles } from '../styles';

type OnboardingPageProps = OnboardingForm & {
  page: OnboardingPageConfig;
  size: PageSize;
  /** Only the current page mounts its controls, so that focus cannot move off screen. */
  isCurrent: boolean;
};

export function OnboardingPage({
  page: { Controls, ...heroProps },
  size,
  isCurrent,
  ...settingsProps
}: OnboardingPageProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isCurrent} style={size}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.page}
      >
        <LarkHero {...heroProps} />
        <View style={styles.controls}>{isCurrent && <Controls {...settingsProps} />}</View>
      </ScrollView>
    </View>
  );
}
