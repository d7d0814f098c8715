import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const OpenDialogs = createContext<readonly string[]>([]);
const SetOpenDialogs = createContext<Dispatch<SetStateAction<readonly string[]>>>(() => undefined);

/** Knows which dialogs are open, so that all that lies under the top one is out of the keyboard's reach. */
export function LayersProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<readonly string[]>([]);
  return (
    <SetOpenDialogs value={setOpen}>
      <OpenDialogs value={open}>{children}</OpenDialogs>
    </SetOpenDialogs>
  );
}

export function useDialogLayer(): string {
  const id = useId();
  const setOpen = use(SetOpenDialogs);
  useLayoutEffect(() => {
    const opener = Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null;
    setOpen((open) => [...open, id]);
    return () => {
      setOpen((open) => open.filter((other) => other !== id));
      if (!opener) return;
      requestAnimationFrame(() => {
        if (document.activeElement === document.body) opener.focus({ preventScroll: true });
      });
    };
  }, [id, setOpen]);
  return id;
}

export function useIsDialogOpen(): boolean {
  return use(OpenDialogs).length > 0;
}

/** A dialog's layer or, without an id, the screens'. */
export function Layer({ id, children }: { id?: string; children: ReactNode }) {
  const covered = use(OpenDialogs).at(-1) !== id;
  return (
    <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' } });
