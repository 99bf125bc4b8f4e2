import { QueryClientProvider } from '@tanstack/react-query';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
