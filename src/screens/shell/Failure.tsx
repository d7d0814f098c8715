import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { errorCodeOf } from '../../domain/errors';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function Failure({ title, error, onRetry }: { title?: string; error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState title={title ?? t('common.cannotShow')} message={t(`errors.${errorCodeOf(error)}`)}>
      <Button kind="primary" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

/** Keeps a crash inside one screen or, with `pane`, inside one part of it. */
export function Contained({ pane, children }: { pane?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <ErrorBoundary
          onReset={reset}
          fallbackRender={({ error, resetErrorBoundary }) => {
            const failure = <Failure error={error} onRetry={resetErrorBoundary} />;
            return pane ? failure : <Screen title={t('common.appName')}>{failure}</Screen>;
          }}
        >
          <Suspense fallback={<Loading />}>{children}</Suspense>
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
