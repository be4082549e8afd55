import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { KeyboardSafeView } from '@Components/KeyboardSafeView';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { ONBOARDING_TEXT } from '@Constants/Text/onboarding';
import { getWorkWeekError } from '@Features/Hours/workWeekForm';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OnboardingPage } from './Components/OnboardingPage';
import { PageDots } from './Components/PageDots';
import { RoundButton } from './Components/RoundButton';
import { useOnboardingSettings } from './hooks/useOnboardingSettings';
import { usePager } from './hooks/usePager';
import { ONBOARDING_PAGES } from './pages';
import { useStyles } from './styles';

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { finishOnboarding, ...settingsProps } = useOnboardingSettings();
  const { pageIndex, pageSize, showPage, scrollViewProps } = usePager();
  const weekError = getWorkWeekError(settingsProps.settings);
  const isLastPage = pageIndex === ONBOARDING_PAGES.length - 1;

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        {pageIndex > 0 && (
          <IconButton
            icon="chevron-left"
            label={CONTROLS_TEXT.back}
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        <Button
          variant="text"
          label={ONBOARDING_TEXT.skip}
          onPress={finishOnboarding}
          style={styles.skipButton}
        />
      </View>
      <KeyboardSafeView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          {...scrollViewProps}
        >
          {ONBOARDING_PAGES.map((page, index) => (
            <OnboardingPage
              key={page.title}
              page={page}
              size={pageSize}
              isCurrent={index === pageIndex}
              {...settingsProps}
            />
          ))}
        </ScrollView>
        {weekError && <Banner tone="error" text={weekError} style={styles.error} />}
        <View style={styles.footer}>
          <PageDots pageIndex={pageIndex} pageCount={ONBOARDING_PAGES.length} />
          {isLastPage ? (
            <RoundButton icon="check" label={ONBOARDING_TEXT.finish} onPress={finishOnboarding} />
          ) : (
            <RoundButton
              icon="arrow-right"
              label={ONBOARDING_TEXT.next}
              onPress={() => showPage(pageIndex + 1)}
            />
          )}
        </View>
      </KeyboardSafeView>
    </SafeAreaView>
  );
}
