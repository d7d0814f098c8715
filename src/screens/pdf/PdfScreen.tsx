import type { ScreenProps } from '../shell/routes';

export function PdfScreen(_props: ScreenProps<'Pdf'>) {
  return null;
}
