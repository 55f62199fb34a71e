import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FabricListScreen } from '../screens/fabrics/FabricListScreen';
import { NotionListScreen } from '../screens/notions/NotionListScreen';
import { PatternDetailScreen } from '../screens/patterns/PatternDetailScreen';
import { PatternListScreen } from '../screens/patterns/PatternListScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectListScreen } from '../screens/projects/ProjectListScreen';
import { YearReviewScreen } from '../screens/review/YearReviewScreen';
import { CurrencyScreen } from '../screens/settings/CurrencyScreen';
import { DirectoryScreen } from '../screens/settings/DirectoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen';
import { getStackScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator();

export function FabricsStack() {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="FabricList" component={FabricListScreen} />
    </Stack.Navigator>
  );
}

export function NotionsStack() {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="NotionList" component={NotionListScreen} />
    </Stack.Navigator>
  );
}

export function ProjectsStack() {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="ProjectList" component={ProjectListScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="PatternList" component={PatternListScreen} />
      <Stack.Screen name="PatternDetail" component={PatternDetailScreen} />
    </Stack.Navigator>
  );
}

export function ShoppingStack() {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="SettingsList" component={SettingsScreen} />
      <Stack.Screen name="YearReview" component={YearReviewScreen} />
      <Stack.Screen name="Directory" component={DirectoryScreen} />
      <Stack.Screen name="Currency" component={CurrencyScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
