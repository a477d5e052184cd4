import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { OptionList } from '../../components/OptionList';
import { Row } from '../../components/Row';
import type { OptionsProps } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';

interface SheetRowProps {
  icon: LucideIcon;
  label: string;
  valueText: string;
  children: ReactNode;
}

/** A row that opens its controls in a sheet. Changes apply at once. */
export function SheetRow({ icon, label, valueText, children }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon={icon} label={label} value={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

interface ChoiceRowProps<Value> extends OptionsProps<Value>, Pick<SheetRowProps, 'icon' | 'label'> {
  footnote?: string;
}

export function ChoiceRow<Value>({ icon, label, ...listProps }: ChoiceRowProps<Value>): ReactElement {
  const valueText = listProps.options.find((option) => option.value === listProps.value)?.label ?? '';
  return (
    <SheetRow icon={icon} label={label} valueText={valueText}>
      <OptionList {...listProps} />
    </SheetRow>
  );
}
