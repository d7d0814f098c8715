import { useState, useSyncExternalStore, type ComponentType } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Meter } from '../../src/meter/meter';
import { Button, IconButton } from '../../src/ui/Button';
import { Column, Row } from '../../src/ui/layout';
import { Text } from '../../src/ui/Text';
import { TextField } from '../../src/ui/TextField';
import { space, themedStyles } from '../../src/ui/theme';
import { Toggle } from '../../src/ui/Toggle';
import { createPretendMeter, type Conditions, type PretendMeter } from './pretend-meter';

const SWITCHES: [keyof Conditions, string][] = [
  ['outOfReach', 'Out of reach'],
  ['denied', 'Deny permission'],
  ['off', 'Switch Bluetooth off'],
  ['hidesEdge', 'Tell no edge'],
  ['real', 'Use real Bluetooth'],
];

function Panel({ pretend }: { pretend: PretendMeter }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const conditions = useSyncExternalStore(pretend.subscribe, pretend.conditions);
  const { unfolded } = conditions;
  const [distance, setDistance] = useState('885');
  return (
    <Column role="region" aria-label="Stand-in meter" style={[styles.panel, { paddingBottom: bottom }]}>
      <Row gap="xs">
        <Column grow>
          <Text variant="caption" colour="muted">
            Stand-in meter
          </Text>
        </Column>
        <TextField
          hideLabel
          label="Distance"
          inputMode="numeric"
          suffix="mm"
          selectTextOnFocus
          value={distance}
          onChangeText={setDistance}
          style={styles.distance}
        />
        <Button kind="quiet" label="Shoot" onPress={() => pretend.shoot(Number(distance), 'rear')} />
        <IconButton
          icon={unfolded ? 'chevron-down' : 'chevron-up'}
          label={unfolded ? 'Fold' : 'Unfold'}
          onPress={() => pretend.change({ unfolded: !unfolded })}
        />
      </Row>
      {unfolded && (
        <View style={styles.more}>
          {SWITCHES.map(([key, label]) => (
            <Toggle key={key} label={label} value={conditions[key]} onChange={(on) => pretend.change({ [key]: on })} />
          ))}
          <Button label="Front-edge shot" onPress={() => pretend.shoot(Number(distance), 'front')} />
        </View>
      )}
    </Column>
  );
}

export function createStandInMeter(real: Meter): { meter: Meter; Panel: ComponentType } {
  const pretend = createPretendMeter(real);
  return { meter: pretend.meter, Panel: () => <Panel pretend={pretend} /> };
}

const useStyles = themedStyles(({ shade, muted }) => ({
  panel: { paddingLeft: space.m, backgroundColor: shade, borderTopWidth: 1, borderColor: muted },
  distance: { width: 108, minHeight: 36 },
  more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, paddingBottom: space.s, paddingRight: space.m },
}));
