import { noop } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType, impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement, Method } from '../../domain/measuring/measurement';
import type { Visit } from '../../measuring/visit';
import { useToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import type { AtDoor } from './at-door';
import { BuildUpDialog } from './BuildUpDialog';

type Outcome = Awaited<ReturnType<Visit['enter'] | Visit['edit']>> | 'dialogOpen';

/** Tells the technician, whose eyes are on the laser's dot: a tick for a good value, a buzz for anything else. */
export function useTell(): (outcome: Outcome) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (outcome) => {
    if (outcome === 'saved') return;
    const { Warning, Error } = NotificationFeedbackType;
    (outcome === 'ok' ? impactAsync() : notificationAsync(outcome === 'warning' ? Warning : Error)).catch(noop);
    if (outcome !== 'ok' && outcome !== 'warning' && outcome !== 'error') toast(t(`position.refused.${outcome}`));
  };
}

/** The visit's steps as event handlers. A step that lacks the build-up asks for it in `question` and runs again. */
export function useEntry(at: AtDoor) {
  const { visit } = at;
  const tell = useTell();
  const [waiting, setWaiting] = useState<{ step: () => Promise<Outcome> } | null>(null);
  const run = useAction(async (step: () => Promise<Outcome>) => {
    const outcome = await step().catch((error: unknown) => {
      tell('error');
      throw error;
    });
    if (outcome === 'needsBuildUp' && step !== waiting?.step) setWaiting({ step });
    else tell(outcome);
  });

  return {
    enter: (taken: Measurement) => run(() => visit.enter(taken)),
    changeMethod: (change: Partial<Method>) => run(() => visit.changeMethod(change)),
    edit: (decide: Parameters<Visit['edit']>[0]) => run(() => visit.edit(decide)),
    question: waiting && (
      <BuildUpDialog
        {...at}
        which="unknown"
        onClose={() => {
          setWaiting(null);
          run(waiting.step);
        }}
      />
    ),
  };
}

export type Entry = ReturnType<typeof useEntry>;
