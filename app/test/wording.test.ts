import { noticeText } from '../src/utils/chatText';
import { countdownText, dayLabel } from '../src/utils/time';

const person = (name: string) => ({ id: name, name });

test.each([
  [-500, '0:00'],
  [1, '0:01'],
  [299_001, '5:00'],
  [3_599_000, '59:59'],
  [3_600_000, '1 h'],
  [86_399_000, '24 h'],
  [604_799_000, '7 d'],
])('a countdown with %d ms left reads %s', (msLeft, text) => {
  expect(countdownText(msLeft)).toBe(text);
});

test('days turn at midnight, not after 24 hours', () => {
  const now = new Date(2030, 2, 15, 0, 5).getTime();
  expect(dayLabel(new Date(2030, 2, 14, 23, 55).getTime(), now)).toBe('Yesterday');
  expect(dayLabel(new Date(2030, 2, 9).getTime(), now)).toBe('Saturday');
  expect(dayLabel(new Date(2030, 2, 8).getTime(), now)).toBe('March 8, 2030');
});

test('a notice calls me "you", and counts a crowd', () => {
  const people = ['Ann', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'].map(person);
  expect(noticeText({ type: 'added', by: person('Me'), people }, 'Me')).toBe(
    'You added Ann, Ben, Cy, Di and 2 more',
  );
  expect(noticeText({ type: 'added', by: person('Ann'), people: [person('Me')] }, 'Me')).toBe(
    'Ann added you',
  );
});

test.each(['$t(common.you)', '{{by}}', '{{title}}', '<b>$&</b>'])(
  'a name like %s stays as it was typed',
  (typed) => {
    expect(noticeText({ type: 'renamed', by: person(typed), title: 'Plans' }, 'Me')).toBe(
      `${typed} named the group “Plans”`,
    );
    expect(noticeText({ type: 'renamed', by: person('Ann'), title: typed }, 'Me')).toBe(
      `Ann named the group “${typed}”`,
    );
  },
);
