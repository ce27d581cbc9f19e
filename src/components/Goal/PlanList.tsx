import type { ReactNode } from 'react';
import type { ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../i18n/useWords';
import type { PlanStep } from '../../services/goal/plan';
import type { Route } from '../../services/route';
import { Stack } from '../Common/Layout';
import { List } from '../Common/List';
import { Note } from '../Common/Note';
import { SafetyNotice } from '../Common/SafetyNotice';
import { GoalRow } from './GoalRow';
import { GoalSummary } from './GoalSummary';
import { StepRow } from './StepRow';
import { usePlan } from './usePlan';

const getStepKey = (step: PlanStep) => step.route.id;
const renderStep: ListRenderItem<PlanStep> = ({ item, index }) => (
  <StepRow step={item} stepNumber={index + 1} />
);

/** `children` are rendered below the safety notice. */
export function PlanList({ goal, children }: { goal: Route; children: ReactNode }) {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const plan = usePlan(goal);

  return (
    <List
      testID="goal-plan"
      data={plan?.steps}
      keyExtractor={getStepKey}
      renderItem={renderStep}
      initialNumToRender={3}
      // A plan is short, so every step stays mounted. The list only spreads the first render.
      windowSize={21}
      ListHeaderComponent={<GoalSummary goal={goal} plan={plan} />}
      ListFooterComponent={
        <Stack style={{ paddingBottom: insets.bottom }}>
          {plan && <GoalRow goal={goal} plan={plan} />}
          <SafetyNotice />
          <Note>{t('goal.terms')}</Note>
          {children}
        </Stack>
      }
    />
  );
}
