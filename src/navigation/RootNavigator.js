import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { ScreenSnackbar } from '../components/overlays/ScreenSnackbar';
import { SnackbarTimer } from '../components/overlays/SnackbarTimer';
import { DraftPhotosProvider } from '../components/photos/DraftPhotosProvider';
import { FabricFormScreen } from '../screens/fabrics/FabricFormScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { NotionFormScreen } from '../screens/notions/NotionFormScreen';
import { PatternDetailScreen } from '../screens/patterns/PatternDetailScreen';
import { PatternFormScreen } from '../screens/patterns/PatternFormScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/projects/ProjectFormScreen';
import { StockDetailScreen } from '../screens/stock/detail/StockDetailScreen';
import { RestockFormScreen } from '../screens/stock/form/RestockFormScreen';
import { createNavigationTheme } from '../theme/themes';
import { FULL_SCREEN_OPTIONS, MODAL_SCREEN_OPTIONS, getStackScreenOptions } from './screenOptions';
import { StatusBanners } from './StatusBanners';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ children }) {
  return (
    <>
      {children}
      <ScreenSnackbar />
    </>
  );
}

function renderModalLayout({ children }) {
  return (
    <DraftPhotosProvider>
      <OverlayProvider>{renderScreenLayout({ children })}</OverlayProvider>
    </DraftPhotosProvider>
  );
}

export function RootNavigator({ initialState }) {
  const paperTheme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <OverlayProvider>
        <SnackbarTimer />
        <StatusBanners />
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={getStackScreenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {/* StockDetail covers the tab bar, so the screens that it links to are in this stack too. */}
          <Stack.Screen name="StockDetail" component={StockDetailScreen} />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="PatternDetail" component={PatternDetailScreen} />
          <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS} screenLayout={renderModalLayout}>
            <Stack.Screen name="FabricForm" component={FabricFormScreen} />
            <Stack.Screen name="NotionForm" component={NotionFormScreen} />
            <Stack.Screen name="RestockForm" component={RestockFormScreen} />
            <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
            <Stack.Screen name="PatternForm" component={PatternFormScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </Stack.Group>
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={FULL_SCREEN_OPTIONS}
          />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
