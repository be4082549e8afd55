import { LarkHero } from '@Components/LarkHero';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { OnboardingPageConfig } from '../pages';
import { useStyles } from '../styles';

type OnboardingPageProps = UserSettingsProps & {
  page: OnboardingPageConfig;
  width: number;
  /** Only the current page mounts its controls, so that focus cannot move off screen. */
  isCurrent: boolean;
};

export function OnboardingPage({
  page: { Controls, ...heroProps },
  width,
  isCurrent,
  ...settingsProps
}: OnboardingPageProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={!isCurrent} style={{ width }}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.page}>
        <LarkHero {...heroProps} />
        <View style={styles.controls}>{isCurrent && <Controls {...settingsProps} />}</View>
      </ScrollView>
    </View>
  );
}
