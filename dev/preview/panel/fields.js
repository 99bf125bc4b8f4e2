import { useStore } from 'zustand';

import { controls } from '../sharedState';

export function useControl(name) {
  return [
    useStore(controls, state => state[name]),
    value => controls.setState({ [name]: value }),
  ];
}

export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function CheckboxField({ name, label }) {
  const [value, setValue] = useControl(name);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value}
        onChange={event => setValue(event.target.checked)}
      />
    </label>
  );
}

export function SelectField({ name, label, options }) {
  const [value, setValue] = useControl(name);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={event => setValue(options[event.target.selectedIndex])}
      >
        {options.map(String).map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TextField({ name, label, placeholder }) {
  const [value, setValue] = useControl(name);
  return (
    <label>
      {label}
      <input
        type="text"
        value={value}
        placeholder={placeholder}
        onChange={event => setValue(event.target.value)}
      />
    </label>
  );
}
