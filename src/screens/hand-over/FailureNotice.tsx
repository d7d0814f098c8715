import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../../domain/errors';
import { Notice } from '../../ui/Notice';

/** A failure beside the button that tries again. Unlike a toast, it goes with the next try. */
export function FailureNotice({ error, message }: { error: Error | null; message?: string }) {
  const { t } = useTranslation();
  const code = error && errorCodeOf(error);
  useEffect(() => {
    if (code === 'unexpected') console.error(error);
  }, [code, error]);
  return code && code !== 'cancelled' && <Notice tone="error" title={t(`errors.${code}`)} message={message} />;
}
