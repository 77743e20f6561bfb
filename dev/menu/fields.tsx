import { useState } from 'react';
import { useSwitches, type Switches } from './switches';

type Flag = { [Name in keyof Switches]: Switches[Name] extends boolean ? Name : never }[keyof Switches];

export function Toggle({ label, name }: { label: string; name: Flag }) {
  const on = useSwitches((switches) => switches[name]);
  return (
    <label>
      {label}
      <input type="checkbox" checked={on} onChange={() => useSwitches.setState({ [name]: !on })} />
    </label>
  );
}

interface ChoiceProps<Name extends keyof Switches> {
  label: string;
  name: Name;
  options: readonly Switches[Name][];
}

export function Choice<Name extends keyof Switches>({ label, name, options }: ChoiceProps<Name>) {
  const chosen = useSwitches((switches) => switches[name]);
  return (
    <label>
      {label}
      <select
        value={options.indexOf(chosen)}
        onChange={({ target }) => useSwitches.setState({ [name]: options[target.selectedIndex] })}
      >
        {options.map((option, index) => (
          <option key={index} value={index}>
            {option ?? 'as bought'}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Action({ label, run }: { label: string; run(): Promise<unknown> }) {
  const [outcome, setOutcome] = useState('');
  function start() {
    setOutcome('Running…');
    run().then(
      () => setOutcome('Done'),
      (error: Error) => setOutcome(error.message),
    );
  }
  return (
    <div>
      <button onClick={start}>{label}</button> <output>{outcome}</output>
    </div>
  );
}
