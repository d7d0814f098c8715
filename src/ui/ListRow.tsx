import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './Text';
import { GLOVED_TARGET, space, type Colour } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  detail?: string;
  colour?: Colour;
  leading?: ReactNode;
  /** Part of the row: a value, a mark, a chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, colour, leading, trailing, actions, onPress, ...access }: Props) {
  const content = (
    <>
      {leading}
      <Column grow>
        <Text colour={colour}>{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...access}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {Boolean(actions) && (
        <Row gap="xs" pad="xs">
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: GLOVED_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
