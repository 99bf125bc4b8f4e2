import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** Returns `[value, setValue]` for one remembered choice of the travel tools. */
export function useToolChoice(name) {
  const { toolChoices } = useServices();
  return [
    useStore(toolChoices, state => state[name]),
    value => toolChoices.setState({ [name]: value }),
  ];
}
