import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';

import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import {
  selectCurrentYear,
  selectReviewYears,
  selectYearReview,
} from '../../store/review/reviewSelectors';
import { EmptyYear } from './EmptyYear';
import { FabricBalanceCard } from './FabricBalanceCard';
import { FinishedProjectGrid } from './FinishedProjectGrid';
import { SpendingCard } from './SpendingCard';
import { YearPicker } from './YearPicker';
import { YearTotals } from './YearTotals';

export function YearReviewScreen() {
  const currentYear = useSelector(selectCurrentYear);
  const years = useSelector(selectReviewYears);
  const [year, setYear] = useState(currentYear);
  const review = useSelector((state) => selectYearReview(state, year));

  return (
    <ScrollScreen title="Review">
      <YearPicker year={year} years={years} onSelect={setYear} />
      <ScreenTitle title="Year in review" />
      <YearTotals review={review} />
      {review.isEmpty ? (
        <EmptyYear year={year} years={years} onSelectYear={setYear} />
      ) : (
        // The key resets the selected month and the expanded lists when the year changes.
        <Fragment key={year}>
          <SpendingCard months={review.spending.months} />
          <FabricBalanceCard fabricBalance={review.fabricBalance} />
          <FinishedProjectGrid projects={review.finishedProjects} />
        </Fragment>
      )}
    </ScrollScreen>
  );
}
