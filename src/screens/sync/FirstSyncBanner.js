import { Banner } from '../../components/display/Banner';
import { joinDetails } from '../../domain/text';
import { formatFirstSyncProgress } from './syncMessages';
import { PROGRESS_SUMMARIES } from './syncSummaries';

export function FirstSyncBanner({ progress }) {
  const { icon, tone, title } = PROGRESS_SUMMARIES.firstSync;

  return (
    <Banner
      icon={icon}
      tone={tone}
      message={joinDetails([title, formatFirstSyncProgress(progress)])}
    />
  );
}
