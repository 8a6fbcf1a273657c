import { formatDateInput, parseDateInput } from './dateInput';

const typeCharacters = (text) =>
  [...text].reduce((value, character) => formatDateInput(value + character), '');

describe.each([
  ['typed', typeCharacters],
  ['pasted', formatDateInput],
])('when %s', (_method, enterText) => {
  test.each(['03062030', '03/06/2030', '3/6/2030', '3.06.2030', '03-6-2030', ' 3 6 2030 '])(
    '"%s" is 3 June 2030',
    (text) => {
      expect(parseDateInput(enterText(text))).toBe('2030-06-03');
    },
  );

  test.each(['', '3/6/30', '29/02/2031', '06/30/2030', '2030-06-03', 'soon'])(
    '"%s" is rejected',
    (text) => {
      expect(parseDateInput(enterText(text))).toBeNull();
    },
  );
});

test('formatDateInput does not restore a deleted slash', () => {
  expect(formatDateInput('30/06')).toBe('30/06');
});
