import { useContext } from 'react';

export function useRequiredContext(context, providerName) {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The component must be rendered inside ${providerName}`);
  }
  return value;
}
