import type { ViewProps } from 'react-native';
import type { IntegerRange } from '../core/settings/settings';

interface Adjustable {
  label: string;
  value: number;
  valueText: string;
  range: IntegerRange;
  onStep: (direction: 1 | -1) => void;
}

/** Props that let a screen reader adjust a view by swiping up and down. */
export function getAdjustableProps({ label, value, valueText, range, onStep }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
