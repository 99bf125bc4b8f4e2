import { useTranslation } from 'react-i18next';

/** Returns the `{ title, message }` that explains `error` to the user. */
export function useErrorText(error) {
  const { t } = useTranslation();
  return {
    title: t([`errors.${error.code}.title`, 'errors.unknown.title']),
    message: t([`errors.${error.code}.message`, 'errors.unknown.message']),
  };
}
