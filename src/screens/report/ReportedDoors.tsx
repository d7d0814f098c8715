import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { reportGroups, type ReportGroup } from '../../domain/attachments/overview';
import { attachmentsOf } from '../../domain/order/doors';
import type { OrderState } from '../../domain/order/state';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { LongList } from '../../ui/LongList';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { ReportRow } from './ReportRow';

function GroupHeading({ group, doors }: ReportGroup) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.band}>
      <Text role="heading" variant="caption" colour={group === 'issue' ? 'error' : 'ink'}>
        {t(`report.groups.${group}`)}
      </Text>
      <Text variant="caption">{doors.length}</Text>
    </Row>
  );
}

export function ReportedDoors({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  const rows = useMemo(() => reportGroups(state).flatMap((group) => [group, ...group.doors]), [state]);
  if (rows.length === 0) return <EmptyState title={t('report.emptyTitle')} message={t('report.emptyMessage')} />;
  return (
    <Column grow role="group" aria-label={t('report.doorList')}>
      <LongList
        data={rows}
        keyExtractor={(row) => ('group' in row ? row.group : `door ${row.id}`)}
        getItemType={(row) => ('group' in row ? 'heading' : 'door')}
        renderItem={({ item }) =>
          'group' in item ? (
            <GroupHeading {...item} />
          ) : (
            <ReportRow order={state.order} door={item} attachments={attachmentsOf(state, item.id)} />
          )
        }
      />
    </Column>
  );
}

const useStyles = themedStyles(({ shade, line }) => ({
  band: { minHeight: 34, paddingHorizontal: space.m, backgroundColor: shade, borderBottomWidth: 1, borderColor: line },
}));
