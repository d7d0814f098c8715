import type { ListPreview } from '../../lists/preview-list';
import type { ListChoices } from '../../lists/read-list';

/** The props of a control that changes how the list is read. The preview can lag the choices by a moment. */
export interface Choosing {
  preview: ListPreview;
  choices: ListChoices;
  onChoose: (choices: ListChoices) => void;
}

export const ENCODINGS = ['utf-8', 'windows-1252', 'windows-1250', 'macintosh', 'utf-16le'] as const;
