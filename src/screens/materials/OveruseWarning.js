import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Notice } from '../../components/display/Notice';
import { useFormField } from '../../components/form/useFormField';
import { isZero } from '../../domain/decimal';
import { useFormatters } from '../../hooks/useFormatters';
import { selectOveruse } from '../../store/projects/materialSelectors';
import { useDraftQuantity } from './useDraftQuantity';

/**
 * Warns when the form's `quantity` exceeds the stock, and edits its `shouldListShortfall`.
 * `materialUseId` is the use being edited, whose saved quantity is available again.
 */
export function OveruseWarning({ stockItem, materialUseId }) {
  const { id: itemId, kind: itemKind, unit } = stockItem;
  const { formatQuantity } = useFormatters();
  const { value: shouldListShortfall, onChange } = useFormField('shouldListShortfall');
  const quantity = useDraftQuantity(unit) ?? '0';
  const { shortfall, unlistedShortfall } = useSelector(
    (state) => selectOveruse(state, { id: materialUseId, itemKind, itemId, quantity }),
    shallowEqual,
  );
  const warning = isZero(shortfall)
    ? null
    : `That is ${formatQuantity(shortfall, unit)} more than you have.`;

  useEffect(() => {
    if (warning) {
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(warning);
    }
  }, [warning]);

  if (!warning) {
    return null;
  }
  if (isZero(unlistedShortfall)) {
    return <Notice tone="warning" message={`${warning} It is already on your shopping list.`} />;
  }
  if (shouldListShortfall) {
    return (
      <Notice
        tone="warning"
        message={`${warning} ${formatQuantity(unlistedShortfall, unit)} will go on your shopping list.`}
        action={{ label: 'Leave it off the list', onPress: () => onChange(false) }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={warning}
      action={{ label: 'Add to shopping list', onPress: () => onChange(true) }}
    />
  );
}
