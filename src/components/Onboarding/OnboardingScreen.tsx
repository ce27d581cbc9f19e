import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import { backToTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { changeSettings } from '../../store/edits';
import { Body } from '../Common/Body';
import { Button } from '../Common/Button';
import { Header } from '../Common/Header';
import { Page } from '../Common/Page';
import { SectionTitle } from '../Common/SectionTitle';
import { Text } from '../Common/Text';
import { useSave } from '../Common/useSave';
import { HikeFields } from '../LogHike/HikeFields';
import { useDiscardGuard } from '../LogHike/useDiscardGuard';
import { useHikeForm } from '../LogHike/useHikeForm';
import { useSavedToast } from '../LogHike/useSavedToast';
import { Panel, PANELS } from './Panel';
import { StepDots } from './StepDots';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useWords();
  const save = useSave();
  const showSavedToast = useSavedToast();
  const [step, setStep] = useState(0);
  const { fieldProps, isDirty, scrollViewRef, submitForm } = useHikeForm({});
  const { leaveScreen, discardDialog } = useDiscardGuard(isDirty);
  const panel = PANELS[step];

  // If this write fails, the hiker still gets in, and onboarding shows again at the next launch.
  const markDone = () => save(changeSettings({ onboardingDone: true }));

  const skip = async () => {
    await markDone();
    navigation.dispatch(backToTab('Home'));
  };
  const finish = () =>
    submitForm(async () => {
      showSavedToast();
      await markDone();
      leaveScreen(backToTab('Home'));
    });

  return (
    <Page>
      <Header title={t('terms.appName')}>
        <StepDots current={step} steps={PANELS.length + 1} />
      </Header>
      <Body
        key={step}
        ref={scrollViewRef}
        footer={
          <>
            <Button
              grow
              kind="outline"
              testID="onboarding-skip"
              label={t('onboarding.skip')}
              onPress={skip}
            />
            {panel ? (
              <Button
                grow
                testID="onboarding-next"
                label={t('onboarding.next')}
                onPress={() => setStep(step + 1)}
              />
            ) : (
              <Button grow testID="hike-save" label={t('hike.save')} onPress={finish} />
            )}
          </>
        }
      >
        {panel ? (
          <Panel {...panel} />
        ) : (
          <>
            <SectionTitle title={t('onboarding.formTitle')} />
            <Text tone="soft">{t('onboarding.formBody')}</Text>
            <HikeFields {...fieldProps} />
          </>
        )}
      </Body>
      {discardDialog}
    </Page>
  );
}
