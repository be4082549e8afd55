import { fileURLToPath } from 'node:url';

/** `drawDeskPhoto(drawSyllabus(), -6)`, reduced to 1350x1800, slightly blurred and compressed. */
export const SYLLABUS_PHOTO_PATH = fileURLToPath(new URL('syllabus-photo.jpg', import.meta.url));
