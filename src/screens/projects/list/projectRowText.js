import { formatProjectSize } from '../../../domain/projects/projectSize';
import { formatQueuePosition } from '../../../domain/projects/queue';
import { PROJECT_STATUS_LABELS } from '../../../domain/projects/statusLabels';
import { joinDetails } from '../../../domain/text';

/** Returns `Marlow dress · Size 12`. */
export function formatPatternAndSize({ project, pattern, patternName }) {
  const sizeText = project.size && `Size ${formatProjectSize(project.size, pattern)}`;
  const placeholder = project.status === 'completed' ? 'No pattern' : 'No pattern yet';
  return joinDetails([patternName, sizeText]) || placeholder;
}

/** Returns `Want to sew · 2nd` or `In progress`. */
export function formatStatus({ project, queuePosition }) {
  return joinDetails([
    PROJECT_STATUS_LABELS[project.status],
    queuePosition && formatQueuePosition(queuePosition),
  ]);
}
