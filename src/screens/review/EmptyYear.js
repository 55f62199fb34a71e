import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/display/EmptyState';
import { SpoolChartIllustration } from '../../components/illustrations/SpoolChartIllustration';

/** `years` are the selectable years, latest first. */
export function EmptyYear({ year, years, onSelectYear }) {
  const navigation = useNavigation();
  const earlierYear = years.find((candidate) => candidate < year);

  return (
    <EmptyState
      illustration={<SpoolChartIllustration />}
      title={`Nothing in ${year} yet`}
      message="What you buy, finish and sell adds up here, month by month."
      action={
        earlierYear
          ? { label: `Look back at ${earlierYear}`, onPress: () => onSelectYear(earlierYear) }
          : { label: 'Add fabric', icon: 'plus', onPress: () => navigation.navigate('FabricForm') }
      }
    />
  );
}
