import { createSettingRecord } from '../../domain/settings';
import { saveRecord } from '../records/saveRecords';

/** @param {'currency' | 'lengthUnit'} key */
export function saveSetting(key, value) {
  return saveRecord('setting', createSettingRecord(key, value));
}
