import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RECORD_ICONS } from '../components/icons/recordIcons';
import { TAB_ICON_SIZE, TabIcon } from './TabIcon';
import {
  FabricsStack,
  NotionsStack,
  ProjectsStack,
  SettingsStack,
  ShoppingStack,
} from './tabStacks';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

function createTabOptions(iconName) {
  return { tabBarIcon: ({ focused }) => <TabIcon name={iconName} isFocused={focused} /> };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
        tabBarIconStyle: TAB_ICON_SIZE,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      <Tab.Screen
        name="Fabrics"
        component={FabricsStack}
        options={createTabOptions(RECORD_ICONS.fabric)}
      />
      <Tab.Screen
        name="Notions"
        component={NotionsStack}
        options={createTabOptions(RECORD_ICONS.notion)}
      />
      <Tab.Screen
        name="Projects"
        component={ProjectsStack}
        options={createTabOptions(RECORD_ICONS.project)}
      />
      <Tab.Screen
        name="Shopping"
        component={ShoppingStack}
        options={createTabOptions(RECORD_ICONS.shoppingItem)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsStack}
        options={createTabOptions('cog-outline')}
      />
    </Tab.Navigator>
  );
}
