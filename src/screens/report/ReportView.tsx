import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportGroups } from '../../domain/attachments/overview';
import { attachmentsOf } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Column, Rule } from '../../ui/layout';
import { Panes } from '../../ui/Panes';
import { Footer, Page } from '../../ui/Screen';
import { space, useWide } from '../../ui/theme';
import { Attachments } from '../attachments/Attachments';
import { useStack } from '../shell/routes';
import { ReportedDoors } from './ReportedDoors';

const PARTS = ['doors', 'general'] as const;

/** The order's Report view. A tablet shows the doors beside the general part; a phone, one of them. */
export function ReportView({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const wide = useWide();
  const totals = {
    doors: reportGroups(state).reduce((sum, { doors }) => sum + doors.length, 0),
    general: attachmentsOf(state, null).length,
  };
  const [part, setPart] = useState<(typeof PARTS)[number]>('doors');
  const general = (
    <Page contentContainerStyle={{ padding: space.m }}>
      <Attachments state={state} doorId={null} />
    </Page>
  );

  return (
    <>
      {!wide && (
        <>
          <Column pad="s">
            <Choice
              hideLabel
              label={t('report.part')}
              options={PARTS.map((value) => ({ value, label: t(`report.${value}`, { total: totals[value] }) }))}
              value={part}
              onChange={setPart}
            />
          </Column>
          <Rule />
        </>
      )}
      <Panes beside={general}>{wide || part === 'doors' ? <ReportedDoors state={state} /> : general}</Panes>
      <Footer>
        <Button
          grow
          kind="primary"
          icon="file-export-outline"
          label={t('report.export')}
          onPress={() => navigation.navigate('Export', { orderId: state.order.id, output: 'report' })}
        />
      </Footer>
    </>
  );
}
