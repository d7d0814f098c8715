import type { Attachment } from '../../domain/attachments/attachment';
import { markPaths } from '../../domain/attachments/marks';
import { inParts } from '../../domain/report/parts';
import { printNameOf } from '../../domain/report/pictures';
import type { Box } from '../../domain/report/place-labels';
import { caption, HAIRLINE, INKS, words, type Words } from '../pdf/styles';
import { LEFT, WIDTH, type Flow } from './flow';
import type { Report } from './report';
import { drawRow } from './rows';

const LABEL_WIDTH = 68;

/** Two photos fit across the page, or three upright ones. */
const GAP = 8;
const slotWidth = (across: number) => (WIDTH + GAP) / across;
const TALLEST_PHOTO = 218;

/** Running text with its label in the margin. */
export function drawLabelled(flow: Flow, label: Words[], text: string): void {
  const cells = [
    { width: LABEL_WIDTH, content: label },
    { width: WIDTH - LABEL_WIDTH, content: [words(text.trim() || '–')] },
  ];
  const { pen, y } = drawRow(flow, cells, { ruled: false });
  pen.line({ x: LEFT, y }, { x: LEFT + WIDTH, y }, HAIRLINE);
}

/** A picture with marks over it, measured from its corner. A missing one leaves a frame that says so. */
export function drawPicture(
  { flow: { pen }, images, wording }: Report,
  name: string,
  box: Box,
  drawMarks: () => void,
): void {
  const image = images.get(name);
  if (image) {
    pen.image(image, box);
    pen.within(box, 1, drawMarks);
  } else {
    const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 - 5 };
    pen.text(words(wording.t('pdf.pictureMissing'), 'small', INKS.error), middle, 'centre');
  }
  pen.box(box, HAIRLINE);
}

function drawPhotos(report: Report, attachments: Attachment[]): void {
  const { flow, wording } = report;
  const slots = attachments
    .flatMap(({ photo, ...attachment }) => (photo ? { ...attachment, photo } : []))
    .map((attachment, index) => {
      const { widthPx, heightPx } = attachment.photo;
      const slot = slotWidth(heightPx > widthPx ? 3 : 2);
      const scale = Math.min((slot - GAP) / widthPx, TALLEST_PHOTO / heightPx);
      return { ...attachment, number: index + 1, slot, width: widthPx * scale, height: heightPx * scale };
    });

  for (const row of inParts(slots, { weigh: ({ slot }) => slot, most: slotWidth(1) + 0.01 })) {
    const rowHeight = Math.max(...row.map(({ height }) => height));
    flow.need(rowHeight + 36);
    flow.y += 4 + rowHeight;
    let x = LEFT;
    for (const { photo, marks, slot, width, height } of row) {
      drawPicture(report, printNameOf(photo.file), { x, y: flow.y - height, width, height }, () => {
        for (const { d, colour, strokeWidth } of markPaths(marks, width, height))
          flow.pen.path(d, { stroke: colour, weight: strokeWidth });
      });
      x += slot;
    }
    const captions = row.map(({ slot, number, createdAt, text }) => ({
      width: slot,
      content: [
        caption(`${wording.t('pdf.photo', { number })} · ${wording.date(createdAt)}`),
        text && words(text.trim()),
      ],
    }));
    drawRow(flow, captions, { ruled: false });
  }
}

/** The notes, then the photos, each oldest first. */
export function drawAttachments(report: Report, attachments: Attachment[]): void {
  const { t, date } = report.wording;
  for (const { photo, text = '', createdAt } of attachments)
    if (!photo) drawLabelled(report.flow, [caption(t('pdf.note')), words(date(createdAt), 'small')], text);
  drawPhotos(report, attachments);
}
