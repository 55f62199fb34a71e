import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

const BACK_TITLES = {
  ProjectList: 'Projects',
  ProjectDetail: 'Project',
  PatternList: 'Patterns',
  PatternDetail: 'Pattern',
  SettingsList: 'Settings',
};

/** Names the screen before `route`. iOS cannot derive it, because navigation bar titles are empty. */
export function getBackTitle(routes, route) {
  const previousRoute = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  if (previousRoute?.name === 'Tabs') {
    return getFocusedRouteNameFromRoute(previousRoute) ?? 'Fabrics';
  }
  return BACK_TITLES[previousRoute?.name] ?? 'Back';
}
