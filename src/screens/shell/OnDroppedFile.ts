import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { LocalFile } from '../../ports';
import { useIsDialogOpen } from '../../ui/layers';
import { useServices } from '../../hooks/services';

/** Takes a file that is dropped onto the app while this screen is in front. */
export function OnDroppedFile({ take }: { take: (file: LocalFile) => void }): null {
  const { exchange } = useServices();
  const focused = useIsFocused();
  const covered = useIsDialogOpen();
  const onDrop = useEffectEvent(([file]: LocalFile[]) => {
    if (file && focused && !covered) take(file);
  });
  useEffect(() => exchange.onDrop?.((files) => onDrop(files)), [exchange]);
  return null;
}
