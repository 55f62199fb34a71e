import { FabricStackIllustration } from '../../components/illustrations/FabricStackIllustration';
import { StockList } from '../stock/list/StockList';

const EMPTY_STASH = {
  illustration: <FabricStackIllustration />,
  message: 'Add a photo and a length, and Pintuck keeps count of what is left.',
};

export function FabricListScreen() {
  return <StockList kind="fabric" emptyStash={EMPTY_STASH} />;
}
