import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { editOrder } from '../../data/write-order';
import type { Attachment, Mark, Photo } from '../../domain/attachments/attachment';
import { changeAttachment } from '../../domain/attachments/edit';
import { createTracer } from '../../domain/attachments/strokes';
import { useServices } from '../../hooks/services';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { themedStyles } from '../../ui/theme';
import { useShowFailure } from '../../ui/use-action';
import { fitPhoto, MarkedPhoto, usePhotoFile } from '../attachments/MarkedPhoto';

export type Tool = Mark['tool'] | 'original';

interface Props {
  orderId: string;
  attachment: Attachment;
  photo: Photo;
  tool: Tool;
}

/** The photo, as large as there is room for. Each mark is saved when the finger lifts. */
export function DrawingBoard({ orderId, attachment, photo, tool }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useServices();
  const file = usePhotoFile(orderId, photo);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [sketch, setSketch] = useState<Mark | null>(null);
  const { width, height } = fitPhoto(photo, room);

  const { mutate: save } = useMutation({
    mutationFn: (mark: Mark) =>
      editOrder(store, orderId, (state) =>
        changeAttachment(state, attachment.id, ({ marks = [] }) => ({ marks: [...marks, mark] })),
      ),
    onError: useShowFailure(),
    onSettled: (_state, _error, mark) => setSketch((shown) => (shown === mark ? null : shown)),
    gcTime: 0,
  });
  const gesture = useMemo(() => {
    const draws = tool !== 'original';
    const tracer = createTracer(draws ? tool : 'pen', { width, height }, { onSketch: setSketch, onMark: save });
    const pan = Gesture.Pan().runOnJS(true).enabled(draws).minDistance(0).maxPointers(1);
    return pan.onBegin(tracer.move).onUpdate(tracer.move).onFinalize(tracer.lift);
  }, [tool, width, height, save]);
  const marks = tool === 'original' ? [] : (attachment.marks ?? []).concat(sketch ?? []);

  if (file.missing)
    return (
      <Column grow pad="l">
        <Notice tone="error" title={t('attachments.missing')} message={t('errors.fileMissing')} />
      </Column>
    );
  return (
    <Column grow onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={styles.surround}>
        {room.width > 0 && (
          <GestureDetector gesture={gesture}>
            <View accessible collapsable={false} role="img" aria-label={attachment.text ?? t('attachments.photo')}>
              <MarkedPhoto file={file} size={{ width, height }} marks={marks} />
            </View>
          </GestureDetector>
        )}
      </View>
    </Column>
  );
}

const useStyles = themedStyles(({ shade }) => ({
  surround: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', backgroundColor: shade },
}));
