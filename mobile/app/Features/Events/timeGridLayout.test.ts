import {
  fromGridMin,
  getGridDay,
  layoutAllDayBars,
  layoutTiles,
  toGridMin,
} from './timeGridLayout';

const NEW_YORK = 'America/New_York';
const UTC_DAY = getGridDay('2027-05-11', 'UTC');

function createInterval(start, end) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

function listPositions(intervals, day) {
  return layoutTiles(intervals, day, 20).map((tile) => [
    tile.startMin,
    tile.endMin,
    tile.left,
    tile.width,
  ]);
}

function layoutTimes(...ranges) {
  const intervals = ranges.map(([start, end]) =>
    createInterval(`2027-05-11T${start}Z`, `2027-05-11T${end}Z`),
  );
  return listPositions(intervals, UTC_DAY);
}

describe('layoutTiles', () => {
  it('gives back-to-back events the whole width', () => {
    expect(layoutTimes(['10:00', '11:00'], ['09:00', '10:00'])).toEqual([
      [540, 600, 0, 1],
      [600, 660, 0, 1],
    ]);
  });

  it('puts overlapping events side by side and reuses a free lane', () => {
    expect(layoutTimes(['09:00', '10:00'], ['09:30', '11:00'], ['10:00', '10:30'])).toEqual([
      [540, 600, 0, 0.5],
      [570, 660, 0.5, 0.5],
      [600, 630, 0, 0.5],
    ]);
  });

  it('widens an event over the free lanes to its right', () => {
    expect(
      layoutTimes(['09:00', '12:00'], ['09:00', '10:00'], ['09:00', '10:00'], ['10:00', '11:00']),
    ).toEqual([
      [540, 720, 0, 1 / 3],
      [540, 600, 1 / 3, 1 / 3],
      [540, 600, 2 / 3, 1 / 3],
      [600, 660, 1 / 3, 2 / 3],
    ]);
  });

  it('merges only the events that overlap in the last of `maxLaneCount` lanes', () => {
    const events = [
      ['09:00', '17:00'],
      ['09:00', '10:00'],
      ['11:00', '12:00'],
      ['11:30', '12:30'],
      ['12:00', '12:20'],
      ['12:30', '13:00'],
    ].map(([start, end], id) => ({
      id,
      ...createInterval(`2027-05-11T${start}Z`, `2027-05-11T${end}Z`),
    }));
    expect(
      layoutTiles(events, UTC_DAY, 20, 2).map((tile) => [
        tile.overflowItems?.map(({ id }) => id) ?? tile.item.id,
        tile.startMin,
        tile.endMin,
        tile.left,
        tile.width,
      ]),
    ).toEqual([
      [0, 540, 1020, 0, 0.5],
      [1, 540, 600, 0.5, 0.5],
      [[2, 3, 4], 660, 750, 0.5, 0.5],
      [5, 750, 780, 0.5, 0.5],
    ]);
  });

  it('separates short events whose minimum heights would overlap', () => {
    expect(layoutTimes(['09:00', '09:05'], ['09:10', '09:15'])).toEqual([
      [540, 560, 0, 0.5],
      [550, 570, 0.5, 0.5],
    ]);
  });

  it('keeps short events at either end of the day inside the column', () => {
    expect(layoutTimes(['00:00', '00:00'], ['23:55', '23:59'])).toEqual([
      [0, 20, 0, 1],
      [1420, 1440, 0, 1],
    ]);
  });

  it('splits an event over midnight between its days', () => {
    const flight = createInterval('2027-05-11T22:00Z', '2027-05-12T02:00Z');
    expect(listPositions([flight], UTC_DAY)).toEqual([[1320, 1440, 0, 1]]);
    expect(listPositions([flight], getGridDay('2027-05-12', 'UTC'))).toEqual([[0, 120, 0, 1]]);
  });

  it('omits an event that ends at midnight from the next day', () => {
    const dinner = createInterval('2027-05-10T22:00Z', '2027-05-11T00:00Z');
    expect(listPositions([dinner], UTC_DAY)).toEqual([]);
  });

  it('keeps the two occurrences of a repeated hour in order', () => {
    const first = createInterval('2027-11-07T01:00-04:00', '2027-11-07T01:00-05:00');
    const second = createInterval('2027-11-07T01:00-05:00', '2027-11-07T02:00-05:00');
    expect(listPositions([first, second], getGridDay('2027-11-07', NEW_YORK))).toEqual([
      [60, 90, 0, 1],
      [90, 120, 0, 1],
    ]);
  });
});

describe('layoutAllDayBars', () => {
  it('clips bars to the visible days and stacks those that share a day', () => {
    const days = ['2027-05-11', '2027-05-12', '2027-05-13'].map((date) => getGridDay(date, 'UTC'));
    const items = [
      createInterval('2027-05-09', '2027-05-13'),
      createInterval('2027-05-10', '2027-05-11'),
      createInterval('2027-05-12', '2027-05-13'),
      createInterval('2027-05-13', '2027-05-20'),
    ];
    expect(layoutAllDayBars(items, days)).toMatchObject([
      { startIndex: 0, endIndex: 2, rowIndex: 0 },
      { startIndex: 1, endIndex: 2, rowIndex: 1 },
      { startIndex: 2, endIndex: 3, rowIndex: 0 },
    ]);
  });
});

describe('DST days', () => {
  it.each([
    ['2027-03-14', NEW_YORK, { direction: 'forward', startMin: 120, endMin: 180 }],
    ['2027-11-07', NEW_YORK, { direction: 'back', startMin: 60, endMin: 120 }],
    ['2027-10-03', 'Australia/Lord_Howe', { direction: 'forward', startMin: 120, endMin: 150 }],
    ['2027-09-05', 'America/Santiago', { direction: 'forward', startMin: 0, endMin: 60 }],
    ['2027-04-03', 'America/Santiago', { direction: 'back', startMin: 1380, endMin: 1440 }],
    ['2027-05-11', NEW_YORK, null],
  ])('finds the clock change of %s in %s', (date, timeZone, expected) => {
    expect(getGridDay(date, timeZone).clockChange).toEqual(expected);
  });

  it.each([
    ['2027-03-14', '2027-03-14T00:30-05:00', 30],
    ['2027-03-14', '2027-03-14T09:00-04:00', 540],
    ['2027-11-07', '2027-11-07T00:30-04:00', 30],
    ['2027-11-07', '2027-11-07T09:00-05:00', 540],
  ])('on %s maps %s to its wall-clock position and back', (date, instant, expectedMin) => {
    const day = getGridDay(date, NEW_YORK);
    expect(toGridMin(Date.parse(instant), day)).toBe(expectedMin);
    expect(fromGridMin(expectedMin, day)).toBe(Date.parse(instant));
  });

  it('moves a position inside the skipped hour forward', () => {
    const day = getGridDay('2027-03-14', NEW_YORK);
    expect(fromGridMin(150, day)).toBe(Date.parse('2027-03-14T03:30-04:00'));
  });
});
