import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../hooks/services';
import { fileDraft, keepDraft, type Draft } from '../../photos/draft';
import { TextField } from '../../ui/TextField';
import { useAction } from '../../ui/use-action';

interface Props extends Omit<Draft, 'text'> {
  label: string;
  saved?: string;
  multiline?: boolean;
}

/** A text field that needs no Save and loses nothing. Give it its entity's id as `key`. */
export function DraftField({ orderId, kind, entityId, saved = '', ...field }: Props) {
  const { store } = useServices();
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === saved) setTyped(null);
  const unfiled = useRef<Draft>(null);

  const type = useAction((text: string) => {
    setTyped(text);
    unfiled.current = { orderId, kind, entityId, text };
    return keepDraft(store, unfiled.current);
  });
  const file = useAction(async () => {
    const draft = unfiled.current;
    if (draft) await fileDraft(store, draft);
    if (unfiled.current === draft) unfiled.current = null;
  });

  // A field is not told when its screen is left or goes on to the next door.
  const onLeave = useEffectEvent(file);
  const focused = useIsFocused();
  useEffect(() => () => onLeave(), [focused]);

  return <TextField {...field} value={typed ?? saved} onChangeText={type} onBlur={file} />;
}
