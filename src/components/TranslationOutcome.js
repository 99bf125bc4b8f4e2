import { PreparingBanner } from './PreparingBanner';
import { TranslationCard } from './TranslationCard';
import { TranslationErrorBanner } from './TranslationErrorBanner';

/** Renders the state of a text `translation`, the value of `useTranslationRequest`. */
export function TranslationOutcome({ translation }) {
  const { status, request, result, error, submitRequest } = translation;
  switch (status) {
    case 'preparing':
      return (
        <PreparingBanner source={request.source} target={request.target} />
      );
    case 'success':
      return <TranslationCard key={result.id} entry={result} />;
    case 'error':
      return (
        <TranslationErrorBanner
          error={error}
          request={request}
          onRetry={submitRequest}
        />
      );
    default:
      return null;
  }
}
