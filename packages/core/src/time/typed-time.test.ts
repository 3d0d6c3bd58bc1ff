import { expect, test } from 'vitest';
import { readTypedTime } from './typed-time';

test.each(['20:30', ' 20 : 30 ', '20.30', '2030', '20h30', '8:30 PM', '830pm', '8.30 p.m.', '２０：３０'])(
  '"%s" is half past eight in the evening',
  (typed) => expect(readTypedTime(typed)).toBe('20:30'),
);

test('whole hours, noon and midnight', () => {
  const typed = ['7', '21', '20h', '12am', '12 pm', '0:05', '730'];
  expect(typed.map(readTypedTime)).toEqual(['07:00', '21:00', '20:00', '00:00', '12:00', '00:05', '07:30']);
});

test.each(['', '24:00', '7:60', '7:5', '13pm', 'soon', '12345'])('"%s" is no time', (typed) =>
  expect(readTypedTime(typed)).toBeNull(),
);
