import { deriveRecordId } from './records';

export const SETTING_IDS = {
  currency: deriveRecordId('setting', 'currency'),
  lengthUnit: deriveRecordId('setting', 'lengthUnit'),
};

export function createSettingRecord(key, value) {
  return { id: SETTING_IDS[key], key, value };
}
