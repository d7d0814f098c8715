import Pdf from 'react-native-pdf';
import type { Ports } from '../../src/ports';
import { usePalette } from '../../src/ui/theme';

const MAX_ZOOM = 16;

export const PdfView: Ports['PdfView'] = ({ uri, onError }) => {
  const { shade } = usePalette();
  return (
    <Pdf
      source={{ uri }}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onError={onError}
      style={{ flex: 1, backgroundColor: shade }}
    />
  );
};
