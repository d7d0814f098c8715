import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SizeKind } from '../../domain/door-list/list';
import { proposeSizeBasis } from '../../domain/door-list/plan-import';
import type { OrderState } from '../../domain/order/state';
import { sizeBasisRule, typedSizeBasis } from '../order/SizeBasisFields';

/** The form for `SizeBasisFields`, and its value once it is valid. Columns of another kind start it afresh. */
export function useSizeBasis(state: OrderState, sizeKind: SizeKind) {
  const { t } = useTranslation();
  const rule = sizeBasisRule(t);
  const defaultValues = useMemo(() => {
    const proposed = proposeSizeBasis(state, sizeKind);
    return { sizeBasis: { ...typedSizeBasis(proposed ?? { kind: 'asListed' }), kind: proposed?.kind ?? null } };
  }, [state, sizeKind]);
  const form = useForm({
    resolver: zodResolver(z.object({ sizeBasis: z.unknown().pipe(rule) })),
    mode: 'onChange',
    defaultValues,
  });
  useEffect(() => form.reset(defaultValues), [form, defaultValues]);
  return { form, sizeBasis: rule.safeParse(useWatch({ control: form.control, name: 'sizeBasis' })).data };
}
