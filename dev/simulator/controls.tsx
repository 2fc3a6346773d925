import type { ReactNode } from 'react';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function PanelButton({
  label,
  disabled,
  onClick,
}: {
  label: string;
  disabled?: boolean;
  onClick(): unknown;
}) {
  return (
    <button className="panel-button" disabled={disabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}

export function PanelCheckbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  return (
    <label className="panel-checkbox">
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

interface PanelSelectProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function PanelSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PanelSelectProps<Value>) {
  return (
    <label className="panel-select">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A dialog of the simulated operating system, drawn over the phone's screen. */
export function SystemDialog({ title, children }: { title: string; children: ReactNode }) {
  return (
    <div className="phone-layer system-backdrop">
      <div className="system-dialog" role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}
