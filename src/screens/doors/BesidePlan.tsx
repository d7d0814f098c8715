import { useDeferredValue, type ComponentProps, type ReactNode } from 'react';
import { currentPlans } from '../../domain/plans/placements';
import { Panes } from '../../ui/Panes';
import { PlanPane } from '../plan/PlanPane';
import { Contained } from '../shell/Failure';

/** Puts the plan beside its children, where there is one and room for it. The children are drawn first. */
export function BesidePlan({ children, ...plan }: ComponentProps<typeof PlanPane> & { children: ReactNode }) {
  const pane = useDeferredValue<ReactNode>(<PlanPane {...plan} />, null);
  return <Panes beside={currentPlans(plan.state).length > 0 && <Contained pane>{pane}</Contained>}>{children}</Panes>;
}
