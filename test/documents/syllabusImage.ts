import { createRequire } from 'node:module';

import { type Canvas, createCanvas, GlobalFonts } from '@napi-rs/canvas';

const SYLLABUS_HEADING = ['BIO 210: Field Ecology', 'Spring 2027 course schedule'];
const SYLLABUS_ROWS = [
  ['Date', 'Topic', 'Due'],
  ['May 14, 2027', 'Wetland habitats', 'Lab report'],
  ['May 21, 2027', 'Bird migration', 'Quiz 2'],
  ['May 28, 2027', 'Forest canopies', 'Group project'],
  ['June 4, 2027', 'Coastal dunes', 'Final exam'],
];

export type SyllabusColors = { paper?: string; ink?: string; header?: string };

const COLUMN_EDGES = [150, 560, 1100, 1550];
const TABLE_TOP = 480;
const ROW_HEIGHT = 110;

// A font from node_modules draws the same pixels on every machine.
GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf'),
  'Syllabus',
);

/** Draws a Letter page at 200 dpi: a heading and a ruled table of four deadlines. */
export function drawSyllabus({
  paper = '#fff',
  ink = '#111',
  header,
}: SyllabusColors = {}): Canvas {
  const canvas = createCanvas(1700, 2200);
  const context = canvas.getContext('2d');
  context.fillStyle = paper;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = context.strokeStyle = ink;
  context.lineWidth = 2;
  SYLLABUS_HEADING.forEach((text, index) => {
    context.font = `${index === 0 ? 64 : 36}px Syllabus`;
    context.fillText(text, 150, 260 + 90 * index);
  });

  SYLLABUS_ROWS.forEach((cells, rowIndex) => {
    const top = TABLE_TOP + rowIndex * ROW_HEIGHT;
    const fill = rowIndex === 0 ? header : undefined;
    cells.forEach((text, columnIndex) => {
      const [left = 0, right = 0] = COLUMN_EDGES.slice(columnIndex);
      context.fillStyle = fill ?? 'transparent';
      context.fillRect(left, top, right - left, ROW_HEIGHT);
      context.strokeRect(left, top, right - left, ROW_HEIGHT);
      context.fillStyle = fill ? paper : ink;
      context.fillText(text, left + 20, top + 68);
    });
  });
  return canvas;
}

/** Lays `page` on a wooden desk, rotated clockwise, under side light and a phone's shadow. */
export function drawDeskPhoto(page: Canvas, degrees: number): Canvas {
  const canvas = createCanvas(2250, 3000);
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  for (let y = 0; y < height; y += 3) {
    const grain = Math.sin(y * 0.31) + Math.sin(y * 0.083) + Math.sin(y * y);
    context.fillStyle = `hsl(28, 42%, ${Math.round(32 + 2 * grain)}%)`;
    context.fillRect(0, y, width, 3);
  }

  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(page, -page.width / 2, -page.height / 2);
  context.resetTransform();

  const light = context.createLinearGradient(0, 0, width, height / 2);
  light.addColorStop(0, 'rgba(60, 40, 0, 0.05)');
  light.addColorStop(1, 'rgba(20, 10, 0, 0.45)');
  context.fillStyle = light;
  context.fillRect(0, 0, width, height);

  const shadow = context.createRadialGradient(1900, 1700, 850, 1900, 1700, 900);
  shadow.addColorStop(0, 'rgba(0, 0, 10, 0.45)');
  shadow.addColorStop(1, 'rgba(0, 0, 10, 0)');
  context.fillStyle = shadow;
  context.fillRect(0, 0, width, height);
  return canvas;
}
