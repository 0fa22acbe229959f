import { RowWindow } from '../src/services/lists/rowWindow';

const rowsOf = (count: number) => ({
  items: Array.from({ length: count }, (_, index) => index),
  keyOf: String,
  guessHeight: () => 50,
});

test('the span covers the view and its margin, by guesses until heights are known', () => {
  const view = new RowWindow(200);
  const rows = rowsOf(100);
  expect(view.spanOf(rows, 0)).toEqual({ first: 0, end: 4 });

  view.offset = 525;
  expect(view.spanOf(rows, 0)).toEqual({ first: 10, end: 15 });
  expect(view.spanOf(rows, 100)).toEqual({ first: 8, end: 17 });

  view.heights.set('0', 300);
  expect(view.spanOf(rows, 0)).toEqual({ first: 5, end: 10 });
  expect(view.heightOf(rows, 0, 5)).toBe(500);
});

test('a list that shrinks under a scrolled view still shows its last rows', () => {
  const view = new RowWindow(200);
  view.offset = 4000;
  expect(view.spanOf(rowsOf(10), 0)).toEqual({ first: 6, end: 10 });
  expect(view.spanOf(rowsOf(2), 0)).toEqual({ first: 0, end: 2 });
  expect(view.spanOf(rowsOf(0), 0)).toEqual({ first: 0, end: 0 });
});
