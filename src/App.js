import { Gelasio_600SemiBold } from '@expo-google-fonts/gelasio/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { DeviceProviders } from './launch/DeviceProviders';
import { LaunchedApp } from './launch/LaunchedApp';
import { useStoreLaunch } from './launch/useStoreLaunch';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { AppThemeProvider } from './theme/AppThemeProvider';
import { SERIF_FONT_FAMILY } from './theme/typography';

const FONTS = { [SERIF_FONT_FAMILY]: Gelasio_600SemiBold, ...MaterialCommunityIcons.font };

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { openedStore, error, retryLaunch } = useStoreLaunch(services);
  // After a font error the app still opens, in the system font.
  const isReady = Boolean((areFontsLoaded || fontError) && (openedStore || error));

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <DeviceProviders services={services}>
      {openedStore ? (
        <LaunchedApp {...openedStore} />
      ) : (
        <AppThemeProvider>
          <RecoveryScreen error={error} onRetry={retryLaunch} />
        </AppThemeProvider>
      )}
    </DeviceProviders>
  );
}
