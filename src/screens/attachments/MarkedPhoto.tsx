import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Mark, Photo } from '../../domain/attachments/attachment';
import { fitWithin, type Box } from '../../domain/attachments/fit';
import { markPaths } from '../../domain/attachments/marks';
import { useServices } from '../../hooks/services';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

export const fitPhoto = ({ widthPx, heightPx }: Photo, box: Box) =>
  fitWithin({ width: widthPx, height: heightPx }, box);

/** The photo's file, and whether it is gone or cannot be shown. */
export function usePhotoFile(orderId: string, { file }: Photo) {
  const { files } = useServices();
  const [brokenUri, setBrokenUri] = useState<string>();
  // Not cached: a file comes back when its order is received again.
  const { data, isPending } = useQuery({
    queryKey: ['photo', orderId, file],
    queryFn: () => files.find(orderId, file),
    gcTime: 0,
  });
  const uri = data?.uri;
  return { uri, missing: !isPending && (!uri || uri === brokenUri), onError: () => setBrokenUri(uri) };
}

interface Props {
  file: ReturnType<typeof usePhotoFile>;
  size: Box;
  marks?: readonly Mark[];
  /** Thickens the marks, which would vanish on a small picture. */
  weight?: number;
}

/** Decoration: whatever holds it carries the name. */
export function MarkedPhoto({ file: { uri, onError }, size, marks, weight = 1 }: Props) {
  const paths = markPaths(marks, size.width, size.height);
  return (
    <View aria-hidden style={[size, { pointerEvents: 'none' }]}>
      {Boolean(uri) && <Image key={uri} source={{ uri }} cachePolicy="memory" onError={onError} style={size} />}
      {paths.length > 0 && (
        <Svg {...size} fill="none" strokeLinecap="round" strokeLinejoin="round" style={StyleSheet.absoluteFill}>
          {paths.map(({ d, strokeWidth, colour }) => (
            <Path key={colour} d={d} stroke={colour} strokeWidth={strokeWidth * weight} />
          ))}
        </Svg>
      )}
    </View>
  );
}

export function Thumbnail({ orderId, photo, marks }: { orderId: string; photo: Photo } & Pick<Props, 'marks'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const file = usePhotoFile(orderId, photo);
  return (
    <View style={styles.frame}>
      {file.missing ? (
        <>
          <Icon name="image-off-outline" colour="muted" />
          <Text variant="small" colour="muted" style={styles.missing}>
            {t('attachments.missing')}
          </Text>
        </>
      ) : (
        <MarkedPhoto file={file} size={fitPhoto(photo, THUMBNAIL)} marks={marks} weight={2.5} />
      )}
    </View>
  );
}

const THUMBNAIL = { width: 88, height: 88 };

const useStyles = themedStyles(({ shade }) => ({
  frame: { ...THUMBNAIL, alignItems: 'center', justifyContent: 'center', backgroundColor: shade },
  missing: { textAlign: 'center' },
}));
