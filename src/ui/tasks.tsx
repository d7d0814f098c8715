import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Progress, Task } from '../domain/task';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { useStayAwake } from './use-stay-awake';

type RunTask = <Result>(title: string, work: (task: Task) => Promise<Result>) => Promise<Result>;

interface Running extends Progress {
  title: string;
  controller: AbortController;
}

const TaskContext = createContext<RunTask>(() => Promise.reject(new Error('There is no TaskProvider.')));

/** Runs long work under a dialog that shows its progress and can cancel it. Use it inside `useAction`. */
export function useRunTask(): RunTask {
  return use(TaskContext);
}

function TaskDialog({ title, fraction, detail, controller }: Running) {
  const { t } = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  useStayAwake();
  const cancel = () => {
    setCancelling(true);
    controller.abort();
  };
  return (
    <Dialog
      title={title}
      onClose={cancel}
      actions={<Button label={t('common.cancel')} busy={cancelling} onPress={cancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
      <Text colour="muted">{detail ?? t('common.percent', { percent: Math.floor(fraction * 100) })}</Text>
    </Dialog>
  );
}

export function TaskProvider({ children }: { children: ReactNode }) {
  const [running, setRunning] = useState<Running | null>(null);
  const run = useCallback<RunTask>(async (title, work) => {
    const controller = new AbortController();
    const replace = (next: Running | null) => setRunning((shown) => (shown?.controller === controller ? next : shown));
    setRunning({ title, controller, fraction: 0 });
    try {
      return await work({
        signal: controller.signal,
        report: (progress) => replace({ title, controller, ...progress }),
      });
    } finally {
      replace(null);
    }
  }, []);
  return (
    <TaskContext value={run}>
      {children}
      {running && <TaskDialog key={running.title} {...running} />}
    </TaskContext>
  );
}
