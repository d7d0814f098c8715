import NativeSlider from '@react-native-community/slider';
import type { KeyboardEvent } from 'react';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { TARGET, usePalette } from './theme';

const STEP_PERCENT = 25;
const KEY_DIRECTIONS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

interface Props {
  label: string;
  /** The names of the buttons at its ends, which do by taps what a drag does. */
  lessLabel: string;
  moreLabel: string;
  percent: number;
  onChange: (percent: number) => void;
}

export function Slider({ label, lessLabel, moreLabel, percent, onChange }: Props) {
  const { ink, muted } = usePalette();
  const step = (direction: number) => onChange(Math.min(100, Math.max(0, percent + direction * STEP_PERCENT)));
  // In a browser the library's slider tells no value and takes no keys.
  const onKeyDown = ({ key }: KeyboardEvent) => step(KEY_DIRECTIONS[key] ?? 0);
  return (
    <Row gap="none">
      <IconButton icon="chevron-left" label={lessLabel} onPress={() => step(-1)} />
      <Column grow>
        <NativeSlider
          accessibilityLabel={label}
          aria-valuenow={percent}
          tabIndex={0}
          {...{ onKeyDown }}
          tapToSeek
          maximumValue={100}
          step={1}
          value={percent}
          onValueChange={onChange}
          thumbTintColor={ink}
          minimumTrackTintColor={muted}
          maximumTrackTintColor={muted}
          style={{ height: TARGET }}
        />
      </Column>
      <IconButton icon="chevron-right" label={moreLabel} onPress={() => step(1)} />
    </Row>
  );
}
