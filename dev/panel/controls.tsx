import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeApp } from '../fake-app';
import type { Conditions } from '../fakes/conditions';

export interface SectionProps {
  app: FakeApp;
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

/** Runs `action`, then makes the app's screens reload their data. */
export function PanelButton({ app, label, action }: SectionProps & { label: string; action(): unknown }) {
  const [isPending, setIsPending] = useState(false);

  async function handleClick(): Promise<void> {
    setIsPending(true);
    try {
      await action();
      app.services.dataChanges.emit();
    } finally {
      setIsPending(false);
    }
  }

  return (
    <button type="button" disabled={isPending} onClick={handleClick}>
      {label}
    </button>
  );
}

interface ConditionSelectProps<Name extends keyof Conditions> extends SectionProps {
  label: string;
  name: Name;
  options: readonly Conditions[Name][];
}

export function ConditionSelect<Name extends keyof Conditions>({
  app,
  label,
  name,
  options,
}: ConditionSelectProps<Name>) {
  const { conditions } = app.fakes;
  const value = useStore(conditions, (state) => state[name]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={(event) => conditions.setState({ [name]: options[event.target.selectedIndex] })}
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}
