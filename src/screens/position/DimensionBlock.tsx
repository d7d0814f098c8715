import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { assess, expectedMm, levelAt } from '../../domain/measuring/assessment';
import { dimensionOfTarget, type Target } from '../../domain/measuring/enter';
import type { Dimension, Method } from '../../domain/measuring/measurement';
import { pointsOf } from '../../domain/measuring/method';
import { useWording } from '../../hooks/settings';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { targetName, type AtDoor } from './at-door';
import { Field } from './Field';

interface Props extends AtDoor {
  dimension: Dimension;
  method: Method;
  armed: Target | null;
  /** What an armed, empty field says. */
  prompt: string;
  /** Laser, Transfer and Manual, shown under the armed field. */
  sources: ReactNode;
  onChoose: (target: Target) => void;
  onLayout: ViewProps['onLayout'];
  beside?: ReactNode;
  children?: ReactNode;
}

/** Width, height or wall: what is expected, a field for each point, and the deviation in words. */
export function DimensionBlock({
  state: { order },
  door,
  dimension,
  method,
  armed,
  prompt,
  sources,
  onChoose,
  onLayout,
  beside,
  children,
}: Props) {
  const wording = useWording();
  const { t, length, deviation } = wording;
  const points = pointsOf(door, method, dimension);
  const wantedMm = expectedMm(door, order, dimension);
  const finding = assess(door, order).findings[dimension];
  return (
    <Column gap="xs" onLayout={onLayout}>
      <Row wrap gap="none" justify="space-between">
        <Text variant="small" colour="muted">
          <Text variant="caption">{t(`door.dimension.${dimension}`)}</Text>
          {wantedMm !== null && `  ${t('position.expected', { length: length(wantedMm) })}  `}
        </Text>
        {typeof finding?.deviationMm === 'number' && (
          <Text variant="smallStrong" colour={finding.level}>
            {deviation(dimension, finding.deviationMm)}
          </Text>
        )}
      </Row>
      <Row gap="xs" align="stretch">
        {points.map((point) => {
          const taken = door[point];
          return (
            <Field
              key={point}
              name={targetName(t, door, method, point)}
              caption={points.length > 1 ? t(`door.point.${point}`) : undefined}
              valueMm={taken?.valueMm}
              level={levelAt(door, order, point)}
              note={taken ? wording.provenance(taken) : point === armed && points.length === 1 ? prompt : ''}
              sum={taken?.reference && wording.sum(taken.reference.readingMm, taken.reference.offsetMm)}
              armed={point === armed}
              onPress={() => onChoose(point)}
            />
          );
        })}
        {beside}
      </Row>
      {children}
      {armed && dimensionOfTarget(armed) === dimension && sources}
    </Column>
  );
}
