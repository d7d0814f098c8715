import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../domain/plans/questions';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PlanCrop } from '../plan/PlanCrop';
import { sheetName } from './sheet-name';

const SHOWN_AT_FIRST = 4;

interface Props {
  orderId: string;
  label: string;
  options: Option[];
  /** An index into the options. */
  value: number;
  onChange: (index: number) => void;
}

/** One of several places, each shown as a crop of its plan. */
export function PlaceChoice({ orderId, label, options, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(value >= SHOWN_AT_FIRST);
  const shown = showsAll ? options : options.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Row wrap align="stretch" role="radiogroup" aria-label={label}>
        {shown.map(({ plan, hit }, index) => {
          const chosen = index === value;
          const name = `${index + 1}: ${sheetName(t, plan, hit.page)}`;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => onChange(index)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <PlanCrop orderId={orderId} plan={plan} spot={hit} height={148} />
              <Row pad="s">
                <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} colour={chosen ? 'blue' : 'muted'} />
                <Text variant={chosen ? 'smallStrong' : 'small'} colour={chosen ? 'blue' : 'ink'}>
                  {name}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
      {shown.length < options.length && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t('review.showAll', { total: options.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ line, blue, blueTint }) => ({
  option: { flexGrow: 1, flexShrink: 1, flexBasis: 260, borderWidth: 2, borderColor: line },
  chosen: { borderColor: blue, backgroundColor: blueTint },
}));
