import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { reportDotOf, type Door } from '../../../domain/doors/door';
import type { Assessment } from '../../../domain/measuring/assessment';
import { ROUTE_COLOUR, STATUS_MARKS } from '../../../ui/status-colours';
import { StatusMark } from '../../../ui/StatusMark';
import { CORNER, fonts, palettes } from '../../../ui/theme';

// The face is monospaced and does not scale, so a label's size is known without laying it out.
const FONT_SIZE = 13;
const CHARACTER = FONT_SIZE * 0.6;
const LONGEST_NUMBER = 18;
const MARK = 24;
const LINE = 26;
const REMARK = { width: 86, height: 12 };
const FIXED = { allowFontScaling: false, numberOfLines: 1 };

export interface LabelContent {
  door: Door;
  assessment: Assessment;
  unconfirmed?: boolean;
  stop?: number;
}

/** Long numbers differ at their end. */
const shortened = (number: string) =>
  number.length > LONGEST_NUMBER ? `…${number.slice(1 - LONGEST_NUMBER)}` : number;

const cellWidth = (text: string) => Math.ceil(text.length * CHARACTER) + 6;

export function labelSizeOf({ door, assessment: { incomplete }, unconfirmed, stop }: LabelContent) {
  const extras = (stop ? cellWidth(String(stop)) : 0) + (unconfirmed ? cellWidth('?') : 0);
  const width = MARK + cellWidth(shortened(door.number)) + extras + 3;
  return incomplete ? { width: Math.max(width, REMARK.width), height: LINE + REMARK.height } : { width, height: LINE };
}

export function StopNumber({ stop, small }: { stop: number; small?: boolean }) {
  return (
    <Text {...FIXED} style={[styles.text, styles.cell, styles.stop, small && styles.small]}>
      {stop}
    </Text>
  );
}

/** It lies on white paper, so it is the same in light and dark. */
export function PinLabel({ selected, ...content }: LabelContent & { selected?: boolean }) {
  const { t } = useTranslation();
  const { door, assessment, unconfirmed, stop } = content;
  const { status, incomplete } = assessment;
  const colours = {
    borderColor: STATUS_MARKS[status].fill,
    backgroundColor: status === 'unmeasured' ? paper : palettes.light[`${status}Tint`],
  };
  return (
    <View
      style={[styles.label, labelSizeOf(content), colours, unconfirmed && styles.dashed, selected && styles.selected]}
    >
      <View style={styles.line}>
        {stop !== undefined && <StopNumber stop={stop} />}
        <StatusMark status={status} dot={reportDotOf(door)} size={MARK} />
        <Text {...FIXED} style={[styles.text, styles.number]}>
          {shortened(door.number)}
        </Text>
        {unconfirmed && (
          <Text {...FIXED} style={[styles.text, styles.cell, styles.doubt]}>
            ?
          </Text>
        )}
      </View>
      {incomplete && (
        <Text {...FIXED} style={styles.remark}>
          {t('door.incomplete')}
        </Text>
      )}
    </View>
  );
}

const { ink, paper } = palettes.light;

const styles = StyleSheet.create({
  label: { borderWidth: 1, borderRadius: CORNER },
  dashed: { borderStyle: 'dashed' },
  selected: { borderColor: ROUTE_COLOUR, outlineColor: ROUTE_COLOUR, outlineWidth: 3, outlineStyle: 'solid' },
  line: { flexDirection: 'row' },
  text: { fontFamily: fonts.mono, fontSize: FONT_SIZE, lineHeight: MARK, color: ink },
  number: { flex: 1, paddingLeft: 1 },
  cell: { paddingHorizontal: 3, color: paper },
  stop: { backgroundColor: ROUTE_COLOUR },
  small: { fontSize: 11, lineHeight: 13, paddingHorizontal: 2, borderRadius: CORNER },
  doubt: { backgroundColor: ink },
  remark: { marginTop: -3, fontFamily: fonts.strong, fontSize: 11, lineHeight: 14, color: ink, textAlign: 'center' },
});
