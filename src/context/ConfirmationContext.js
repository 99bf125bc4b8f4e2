import { createContext, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../components/common';
import { useRequiredContext } from './useRequiredContext';

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => closeDialog(false)}
        >
          <Button
            variant="danger"
            label={request.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns `requestConfirmation({ title, message, confirmLabel })` for destructive actions. It resolves to a boolean. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
