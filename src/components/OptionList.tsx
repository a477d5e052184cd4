import type { ReactElement } from 'react';
import { OptionRow } from './Row';
import { Section } from './Section';
import type { OptionsProps } from './SegmentedControl';

export function OptionList<Value>({
  options,
  value,
  onChange,
  footnote,
}: OptionsProps<Value> & { footnote?: string }): ReactElement {
  return (
    <Section footnote={footnote}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Section>
  );
}
