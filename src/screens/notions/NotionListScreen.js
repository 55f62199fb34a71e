import { NotionsIllustration } from '../../components/illustrations/NotionsIllustration';
import { StockList } from '../stock/list/StockList';

const EMPTY_STASH = {
  illustration: <NotionsIllustration />,
  message: 'Keep buttons, zips, thread and ribbon here, by the piece or by length.',
};

export function NotionListScreen() {
  return <StockList kind="notion" emptyStash={EMPTY_STASH} />;
}
