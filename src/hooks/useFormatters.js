import { useSelector } from 'react-redux';

import { selectFormatSettings, selectFormatters } from '../store/settings/settingSelectors';

export function useFormatters() {
  return useSelector(selectFormatters);
}

/** @returns {import('../domain/formatters').FormatSettings} */
export function useFormatSettings() {
  return useSelector(selectFormatSettings);
}
