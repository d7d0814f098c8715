import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../hooks/services';
import { MeterError, type Barrier, type MeterDevice, type MeterProblem } from '../../meter/meter';

/** No platform tells the app of a permission that was given in its settings, so it looks again. */
const LOOK_AGAIN_MS = 1000;

/** Scanning drains the battery. */
const SEARCH_MS = 30_000;

/** Asks for the permission when the screen first opens, and follows what is in the way from then on. */
export function useBarrier(): Barrier | null {
  const { meter } = useServices();
  const { isFetched: asked } = useQuery({
    queryKey: ['bluetooth', 'asked'],
    queryFn: () => meter.askPermission().then(() => true),
    gcTime: 0,
  });
  const { data } = useQuery({
    queryKey: ['bluetooth', 'barrier'],
    queryFn: () => meter.barrier(),
    enabled: asked,
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: LOOK_AGAIN_MS,
  });
  return data ?? null;
}

export interface Search {
  running: boolean;
  found: MeterDevice[];
  problem?: MeterProblem;
}

/** A search for meters, which ends with its screen. `start` gives the meter that was chosen in a browser's own list. */
export function useSearch() {
  const { meter } = useServices();
  const [search, setSearch] = useState<Search | null>(null);
  const controller = useRef<AbortController>(null);
  const stop = useCallback(() => controller.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const update = (change: (now: Search) => Partial<Search>) => setSearch((now) => now && { ...now, ...change(now) });
  const onFound = (device: MeterDevice) => update(({ found }) => ({ found: [...found, device] }));

  async function start(): Promise<MeterDevice | null> {
    const { signal } = (controller.current = new AbortController());
    const timer = setTimeout(stop, SEARCH_MS);
    setSearch({ running: true, found: [] });
    try {
      return await meter.search(onFound, signal);
    } catch (error) {
      update(() => ({ problem: error instanceof MeterError ? error.problem : 'searchFailed' }));
      return null;
    } finally {
      clearTimeout(timer);
      update(() => ({ running: false }));
    }
  }

  function close(): void {
    stop();
    setSearch(null);
  }

  return { search, start, stop, close };
}
