import { useState, type ReactElement } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  /** Values by label. */
  options: Record<string, Value>;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({ label, value, options, onChange }: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select value={JSON.stringify(value)} onChange={(event) => onChange(JSON.parse(event.target.value) as Value)}>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface CheckboxFieldProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxField({ label, isChecked, onChange }: CheckboxFieldProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface ComputerDeviceFieldProps {
  label: string;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function ComputerDeviceField({ label, setEnabled }: ComputerDeviceFieldProps): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleChange(isEnabled: boolean): void {
    setIsChecked(isEnabled);
    setErrorMessage(null);
    setEnabled(isEnabled).catch((error: Error) => {
      setIsChecked(false);
      setErrorMessage(error.message);
    });
  }

  return (
    <>
      <CheckboxField label={label} isChecked={isChecked} onChange={handleChange} />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
