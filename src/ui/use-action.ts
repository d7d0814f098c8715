import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../domain/errors';
import { useToast } from './toast';

/** Puts a failure into words for the user. A cancelled job is no failure. */
export function useShowFailure(): (error: unknown) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (error) => {
    const code = errorCodeOf(error);
    if (code === 'unexpected') console.error(error);
    if (code !== 'cancelled') toast(t(`errors.${code}`), 'failure');
  };
}

/** Makes an event handler of work that can fail, so that no failure goes unseen. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): (...args: Args) => void {
  const showFailure = useShowFailure();
  return (...args) => void work(...args).catch(showFailure);
}
