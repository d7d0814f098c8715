import { useDeferredValue, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dimensionOfTarget, type Target } from '../../domain/measuring/enter';
import type { Dimension, Measurement } from '../../domain/measuring/measurement';
import { methodOf } from '../../domain/measuring/method';
import { readTypedLength } from '../../domain/measuring/typed';
import { put } from '../../domain/merge/edit';
import { useServices } from '../../hooks/services';
import { Page } from '../../ui/Screen';
import { space, useWide } from '../../ui/theme';
import { Attachments } from '../attachments/Attachments';
import { MeterBar } from '../devices/MeterBar';
import { DoorReport } from '../report/DoorReport';
import { PlanSizeNotice } from '../size-check/PlanSizeNotice';
import { targetName, type AtDoor } from './at-door';
import { DimensionBlock } from './DimensionBlock';
import { DoorNotices } from './DoorNotices';
import { Keypad } from './Keypad';
import { BlueFlag, PointPattern, Reference } from './MethodControls';
import { NominalSection } from './NominalSection';
import { OnReading } from './OnReading';
import { Settle } from './Settle';
import { SourceButtons } from './SourceButtons';
import { StatusLine } from './StatusLine';
import { useEntry } from './use-entry';
import { useKeptInView } from './use-kept-in-view';
import { useKeypad } from './use-keypad';

/** One door: what is measured comes first, and the rest follows below. */
export function DoorSheet({ footer, ...at }: AtDoor & { footer: ReactNode }) {
  const { t } = useTranslation();
  const { meterLink, store } = useServices();
  const { state, door, visit } = at;
  const { armed, canUndo } = useSyncExternalStore(visit.subscribe, visit.snapshot);
  const method = methodOf(state, door);
  const connected = useSyncExternalStore(meterLink.subscribe, meterLink.isConnected);
  const { enter, changeMethod, edit, question } = useEntry(at);
  const [typed, setTyped] = useKeypad(armed);
  const [scroller, measure] = useKeptInView(armed && dimensionOfTarget(armed), typed !== null);
  const wide = useWide();
  const active = typed !== null ? 'manual' : connected ? 'laser' : null;

  const fill = (taken: Measurement) => {
    setTyped(taken.source === 'manual' ? '' : null);
    enter(taken);
  };
  const enterTyped = (valueMm: number) => fill({ valueMm, source: 'manual', takenAt: store.now() });
  const choose = (target: Target) => {
    if (target === armed && typed) return;
    // Going on to another field saves what was typed, as it does in any form.
    const typedMm = readTypedLength(typed ?? '');
    if (typedMm !== null) enterTyped(typedMm);
    visit.arm(target);
    if (active !== 'laser') setTyped('');
  };
  const block = (dimension: Dimension) => ({
    ...at,
    dimension,
    onLayout: measure(dimension),
    method,
    armed,
    onChoose: choose,
    prompt: active === 'manual' ? '' : t(connected ? 'position.armed' : 'position.tapToType'),
    sources: armed && (
      <SourceButtons
        {...at}
        target={armed}
        active={active}
        onKeypad={(open) => setTyped(open ? '' : null)}
        onTransfer={fill}
      />
    ),
  });
  // Below the fold, so it need not hold up a reading on its way to the screen.
  const rest = useDeferredValue<ReactNode>(
    <>
      <PlanSizeNotice state={state} door={door} />
      <PointPattern method={method} onChange={changeMethod} />
      <NominalSection {...at} />
      <Attachments state={state} doorId={door.id} />
      <DoorReport state={state} door={door} />
    </>,
    null,
  );

  return (
    <>
      {(wide || typed === null) && <MeterBar />}
      <StatusLine {...at} canUndo={canUndo} />
      <Page {...scroller} contentContainerStyle={{ padding: space.m, gap: space.m }}>
        <DoorNotices {...at} edit={edit} />
        <DimensionBlock {...block('width')} />
        <DimensionBlock {...block('height')} beside={<BlueFlag method={method} onChange={changeMethod} />}>
          <Reference door={door} method={method} armed={armed} onChange={changeMethod} onChoose={choose} />
        </DimensionBlock>
        <DimensionBlock {...block('wall')} />
        <Settle {...at} onMeasureAgain={choose} />
        {rest}
      </Page>
      {armed && typed !== null ? (
        <Keypad
          label={targetName(t, door, method, armed)}
          typed={typed}
          onType={setTyped}
          onEnter={enterTyped}
          onClear={door[armed] && (() => edit(() => [put('door', door.id, { [armed]: undefined })]))}
          onClose={() => setTyped(null)}
        />
      ) : (
        footer
      )}
      <OnReading armed={armed !== null} enter={fill} />
      {question}
    </>
  );
}
