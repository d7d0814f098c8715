import { useState } from 'react';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  danger?: boolean;
}

/** The "more" button. An item that is `false` is left out. */
export function Menu({ label, items, gloved }: { label: string; items: (MenuItem | false)[]; gloved?: boolean }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton gloved={gloved} icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={label} rows onClose={() => setOpen(false)}>
          {items
            .filter((item) => item !== false)
            .map((item) => (
              <ListRow
                key={item.label}
                title={item.label}
                colour={item.danger ? 'error' : 'ink'}
                leading={<Icon name={item.icon} colour={item.danger ? 'error' : 'ink'} />}
                onPress={() => {
                  setOpen(false);
                  item.onPress();
                }}
              />
            ))}
        </Dialog>
      )}
    </>
  );
}
