import { useTranslation } from 'react-i18next';
import { nominalOf, type Door } from '../../domain/doors/door';
import type { Target } from '../../domain/measuring/enter';
import { datumSchema, type Method } from '../../domain/measuring/measurement';
import { useSettings, useWording } from '../../hooks/settings';
import { Choice } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CORNER, GLOVED_TARGET, themedStyles } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { Touchable } from '../../ui/Touchable';
import { Field } from './Field';

interface Props {
  method: Method;
  onChange: (change: Partial<Method>) => void;
}

export function BlueFlag({ method, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const on = method.datum !== null;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('position.flag')}
      aria-checked={on}
      onPress={() => onChange({ datum: on ? null : 'rawFloor' })}
      style={[styles.flag, on && styles.raised]}
    >
      <Icon name={on ? 'flag' : 'flag-outline'} size={28} colour={on ? 'paper' : 'blue'} />
    </Touchable>
  );
}

interface ReferenceProps extends Props {
  door: Door;
  armed: Target | null;
  onChoose: (target: Target) => void;
}

/** With the flag up: the datum, and what it does to a reading. */
export function Reference({ door, method, armed, onChange, onChoose }: ReferenceProps) {
  const wording = useWording();
  const { t, length } = wording;
  const { defaultBuildUpMm, referenceMarkMm } = useSettings();
  const { buildUpMm } = nominalOf(door);
  if (!method.datum) return null;

  function explanation(): string {
    if (method.datum === 'metreMark') return t('position.markIs', { length: length(referenceMarkMm) });
    if (buildUpMm !== null) return t('position.buildUpIs', { length: length(buildUpMm) });
    return defaultBuildUpMm > 0
      ? t('position.buildUpDefault', { length: length(defaultBuildUpMm) })
      : t('position.buildUpUnknown');
  }

  return (
    <>
      <Choice
        gloved
        hideLabel
        label={t('position.datum')}
        options={datumSchema.options.map((value) => ({ value, label: t(`door.datum.${value}`) }))}
        value={method.datum}
        onChange={(datum) => onChange({ datum })}
      />
      <Text variant="small" colour="blue">
        {explanation()}
      </Text>
      {method.datum === 'metreMark' && (
        <Row>
          <Field
            name={t('position.downward')}
            caption={t('position.downward')}
            valueMm={door.downward?.readingMm}
            note={
              door.downward &&
              `${t('door.field.buildUpMm')} ${wording.sum(door.downward.readingMm, -door.downward.markMm)}`
            }
            armed={armed === 'downward'}
            onPress={() => onChoose('downward')}
          />
        </Row>
      )}
    </>
  );
}

export function PointPattern({ method, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t('position.points')}>
      <Column>
        <Toggle
          gloved
          label={t('position.severalOpening')}
          detail={t('position.smallestGoverns')}
          value={method.severalOpening}
          onChange={(severalOpening) => onChange({ severalOpening })}
        />
        <Toggle
          gloved
          label={t('position.severalWall')}
          detail={t('position.largestGoverns')}
          value={method.severalWall}
          onChange={(severalWall) => onChange({ severalWall })}
        />
      </Column>
    </Section>
  );
}

const useStyles = themedStyles(({ blue }) => ({
  flag: {
    width: GLOVED_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: blue,
    borderRadius: CORNER,
  },
  raised: { backgroundColor: blue },
}));
