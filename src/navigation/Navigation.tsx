import { NavigationContainer, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { CalculationScreen } from '../components/Calculation/CalculationScreen';
import { CardPreviewScreen } from '../components/Cards/CardPreviewScreen';
import { CompareScreen } from '../components/Compare/CompareScreen';
import { ExplanationScreen } from '../components/Explanation/ExplanationScreen';
import { GoalScreen } from '../components/Goal/GoalScreen';
import { ImportScreen } from '../components/Import/ImportScreen';
import { LogHikeScreen } from '../components/LogHike/LogHikeScreen';
import { OnboardingScreen } from '../components/Onboarding/OnboardingScreen';
import { RouteDetailScreen } from '../components/RouteDetail/RouteDetailScreen';
import { PrivacyScreen } from '../components/Settings/PrivacyScreen';
import { SafetyScreen } from '../components/Settings/SafetyScreen';
import { useAppStore } from '../store/hooks';
import { selectNeedsOnboarding } from '../store/selectors';
import { renderScreenLayout } from './ScreenStoreProvider';
import { Tabs } from './Tabs';
import type { StackParams } from './params';

const Stack = createNativeStackNavigator<StackParams>();

/** Every screen is pushed, none shown as a modal: on iOS a modal would cover the toasts. */
export function Navigation() {
  const theme = useTheme();
  const store = useAppStore();
  const [startsWithOnboarding] = useState(() => selectNeedsOnboarding(store.getState()));

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={startsWithOnboarding ? 'Onboarding' : 'Tabs'}
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="LogHike" component={LogHikeScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="CardPreview" component={CardPreviewScreen} />
        <Stack.Screen name="Explanation" component={ExplanationScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Calculation" component={CalculationScreen} />
        <Stack.Screen name="Safety" component={SafetyScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
