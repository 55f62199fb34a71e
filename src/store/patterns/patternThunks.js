import { formatSize } from '../../domain/sizes';
import { selectRecord } from '../records/recordSelectors';
import { saveRecordsWithUndo } from '../records/undoableWrites';

/** Projects of the pattern keep `size` as their own text. */
export function removePatternSize(patternId, size) {
  return (dispatch, getState) => {
    const { sizes } = selectRecord(getState(), 'pattern', patternId);
    const record = { id: patternId, sizes: sizes.filter((otherSize) => otherSize !== size) };
    dispatch(
      saveRecordsWithUndo([{ type: 'pattern', record }], `Size “${formatSize(size)}” removed`),
    );
  };
}
