import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { iconFont } from '../components/Common/Icon';
import { CrashScreen } from '../components/Trouble/CrashScreen';
import { UnreadableScreen } from '../components/Trouble/UnreadableScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadSavedData } from '../store/lifecycle';
import { selectDamage, selectIsLoaded } from '../store/selectors';
import { DISPLAY_FONT } from '../theme/tokens';
import { Navigation } from './Navigation';

/** Keeps the splash screen up until the saved data and the fonts are in. */
export function Launch() {
  const dispatch = useAppDispatch();
  // Without its fonts the app looks plainer, but the log must still open.
  const [hasFonts, fontError] = useFonts({ [DISPLAY_FONT]: Outfit_700Bold, ...iconFont });
  const isReady = useAppSelector(selectIsLoaded) && (hasFonts || fontError !== null);
  const isDamaged = useAppSelector((state) => selectDamage(state).length > 0);

  useEffect(() => {
    void dispatch(loadSavedData());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {isDamaged ? <UnreadableScreen /> : <Navigation />}
    </ErrorBoundary>
  );
}
