import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openMatters } from '../../domain/doors/filters';
import type { OrderState } from '../../domain/order/state';
import type { en } from '../../i18n/texts/exports';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Screen';
import { Fact, Facts, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface Props {
  state: OrderState;
  output: keyof typeof en.about;
  /** What the file will hold, with the options as they are. */
  counts: [what: keyof typeof en.count, count: number][];
  notice?: ReactNode;
  /** The options. */
  children: ReactNode;
}

function StillOpen({ state }: Pick<Props, 'state'>) {
  const { t } = useTranslation();
  const open = openMatters(state).map(({ matter, count }) => `${t(`doors.filter.${matter}`)}:\u00A0${count}`);
  if (open.length > 0) return <Notice tone="warning" title={t('exports.stillOpen')} message={open.join(' · ')} />;
  return state.doors.size > 0 && <Notice tone="ok" title={t('orders.nothingOpen')} />;
}

export function ExportPage({ state, output, counts, notice, children }: Props) {
  const { t } = useTranslation();
  return (
    <Page>
      <StillOpen state={state} />
      <Text colour="muted">{t(`exports.about.${output}`)}</Text>
      <Section title={t('exports.options')}>{children}</Section>
      <Section title={t('exports.contents')} rows>
        <Facts>
          {counts.map(([what, count]) => (
            <Fact key={what} label={t(`exports.count.${what}`)} value={String(count)} />
          ))}
        </Facts>
      </Section>
      {notice}
    </Page>
  );
}
