import { calculateProfit } from '../projects/cost';
import { PROJECT_STATUS_LABELS } from '../projects/statusLabels';
import { formatSize } from '../sizes';
import {
  createBooleanColumn,
  createDateColumn,
  createMoneyColumn,
  createNumberColumn,
  createTextColumn,
  formatCsv,
} from './formatCsv';

/**
 * @param {{
 *   project: object, cost: string, queuePosition?: number, patternName?: string, materials: string[],
 * }[]} projectRows
 */
export function formatProjectCsv(projectRows, settings) {
  const { currency } = settings;
  const columns = [
    createTextColumn('Name', ({ project }) => project.name),
    createTextColumn('Status', ({ project }) => PROJECT_STATUS_LABELS[project.status]),
    createNumberColumn('Queue position', ({ queuePosition }) => queuePosition),
    createTextColumn('Pattern', ({ patternName }) => patternName),
    createTextColumn('Size', ({ project }) => formatSize(project.size ?? '')),
    createDateColumn('Start date', ({ project }) => project.startDate),
    createDateColumn('Finish date', ({ project }) => project.finishDate),
    createTextColumn('Materials', ({ materials }) => materials.join('; ')),
    createMoneyColumn('Cost', currency, ({ cost }) => cost),
    createBooleanColumn('Sold', ({ project }) => project.sold),
    createMoneyColumn('Sale price', currency, ({ project }) => project.salePrice),
    createMoneyColumn('Profit', currency, ({ project, cost }) => calculateProfit(project, cost)),
    createTextColumn('Notes', ({ project }) => project.notes),
  ];
  return formatCsv(projectRows, columns, settings);
}
