import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

export const DATE_INPUT_FORMAT = 'DD/MM/YYYY';

const ACCEPTED_FORMATS = [DATE_INPUT_FORMAT, 'D/M/YYYY', 'D/MM/YYYY', 'DD/M/YYYY'];

/** Inserts the slashes that a number keypad lacks: "300620" → "30/06/20". */
export function formatDateInput(text) {
  return text
    .trimStart()
    .replace(/[\s./-]+/g, '/')
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2');
}

/** "30/06/2030" → "2030-06-30". Returns null unless `text` is a real date with a 4-digit year. */
export function parseDateInput(text) {
  const date = dayjs(text.replace(/\/$/, ''), ACCEPTED_FORMATS, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}
