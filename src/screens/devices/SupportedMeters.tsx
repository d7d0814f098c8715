import { useTranslation } from 'react-i18next';
import { groupBy } from '../../domain/group-by';
import { useServices } from '../../hooks/services';
import { Column } from '../../ui/layout';
import { Fact, Facts, Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function SupportedMeters() {
  const { t } = useTranslation();
  const { models } = useServices().meter;
  const relatives = groupBy(
    models.filter(({ support }) => support === 'expected'),
    ({ maker }) => maker,
  );
  const expected = Array.from(relatives, ([maker, own]) => `${maker} ${own.map(({ model }) => model).join(', ')}`);
  return (
    <Section rows title={t('devices.supported')}>
      <Facts>
        {models.map(
          ({ maker, model, support }) => support === 'named' && <Fact key={model} label={maker} value={model} />,
        )}
      </Facts>
      <Column pad="m">
        <Text variant="small" colour="muted">
          {t('devices.expected', { models: expected.join('; ') })}
        </Text>
      </Column>
    </Section>
  );
}
