import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The button that says yes, named for what it does. */
  action: string;
  /** The button that says no, where "Cancel" would mislead. */
  refusal?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [[asked], setWaiting] = useState<(Question & { resolve: (agreed: boolean) => void })[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setWaiting((waiting) => [...waiting, { ...question, resolve }])),
    [],
  );
  const answer = (agreed: boolean) => () => {
    asked?.resolve(agreed);
    setWaiting((waiting) => waiting.filter((question) => question !== asked));
  };
  const { t } = useTranslation();
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={answer(false)}
          actions={
            <>
              <Button kind="quiet" label={asked.refusal ?? t('common.cancel')} onPress={answer(false)} />
              <Button kind={asked.danger ? 'danger' : 'primary'} label={asked.action} onPress={answer(true)} />
            </>
          }
        >
          <Text>{asked.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
