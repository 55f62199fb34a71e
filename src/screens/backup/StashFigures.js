import { useSelector } from 'react-redux';

import { Figure } from '../../components/display/Figure';
import { FigureRow } from '../../components/display/FigureRow';
import { selectActivePhotoCount } from '../../store/backup/backupSelectors';
import { selectActiveRecords } from '../../store/records/recordSelectors';

function useRecordCount(type) {
  return useSelector((state) => selectActiveRecords(state, type).length);
}

export function StashFigures() {
  const fabricCount = useRecordCount('fabric');
  const notionCount = useRecordCount('notion');
  const projectCount = useRecordCount('project');
  const patternCount = useRecordCount('pattern');
  const shoppingItemCount = useRecordCount('shoppingItem');
  const photoCount = useSelector(selectActivePhotoCount);

  return (
    <FigureRow>
      <Figure label="Fabrics" value={fabricCount} />
      <Figure label="Notions" value={notionCount} />
      <Figure label="Projects" value={projectCount} />
      <Figure label="Patterns" value={patternCount} />
      <Figure label="Shopping" value={shoppingItemCount} />
      <Figure label="Photos" value={photoCount} />
    </FigureRow>
  );
}
