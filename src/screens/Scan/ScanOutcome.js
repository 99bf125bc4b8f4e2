import { ThemeProvider } from '../../context/ThemeContext';
import { ScanProgress } from './ScanProgress';
import { ScanResult } from './ScanResult';

/** Renders the progress or the result of `session`, the value of `useScan`. Without either it renders `children`. */
export function ScanOutcome({ session, restartButton, children }) {
  const { isBusy, status, request, result, resetScan } = session;
  if (!isBusy && !result) {
    return children;
  }
  return (
    <ThemeProvider appearance="dark">
      {result ? (
        <ScanResult
          key={result.entry.id}
          initialScan={result}
          restartButton={restartButton}
        />
      ) : (
        <ScanProgress
          request={request}
          isPreparing={status === 'preparing'}
          onCancel={resetScan}
        />
      )}
    </ThemeProvider>
  );
}
