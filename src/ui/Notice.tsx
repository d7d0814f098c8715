import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { CORNER, usePalette } from './theme';

const ICONS = {
  blue: 'information-outline',
  ok: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

export type Tone = keyof typeof ICONS;

interface Props {
  tone?: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  /** Buttons: the way on. */
  children?: ReactNode;
}

/** Something that the user should know, in the flow of the page. */
export function Notice({ tone = 'blue', icon = ICONS[tone], title, message, children }: Props) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Column gap="s" pad="m" style={{ backgroundColor, borderRadius: CORNER }}>
      <Row align="flex-start" role={tone === 'error' ? 'alert' : 'status'}>
        <Icon name={icon} colour={tone} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          {Boolean(message) && <Text variant="small">{message}</Text>}
        </Column>
      </Row>
      {Boolean(children) && <Row wrap>{children}</Row>}
    </Column>
  );
}
