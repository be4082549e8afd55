import { getOffsetDifferenceMin, suggestRecipientWindow } from './recipientHours';

function buildDays(...dates: string[]) {
  return dates.map((date) => ({
    range: { start: Date.parse(`${date}T09:00Z`), end: Date.parse(`${date}T17:00Z`) },
  }));
}

describe('getOffsetDifferenceMin', () => {
  it('is negative for a recipient who is behind', () => {
    const days = buildDays('2027-05-11', '2027-05-12');
    expect(getOffsetDifferenceMin(days, 'Europe/London', 'America/Los_Angeles')).toBe(-480);
  });

  it('is null when one zone changes its offset within the days', () => {
    const days = buildDays('2027-03-12', '2027-03-15');
    expect(getOffsetDifferenceMin(days, 'Europe/London', 'America/Los_Angeles')).toBeNull();
  });
});

describe('suggestRecipientWindow', () => {
  it.each([
    ['09:00', '17:00', -480, 'evening'],
    ['09:00', '17:00', 540, 'morning'],
    ['09:00', '17:00', 960, 'evening'],
    ['09:00', '17:00', 480, 'morning'],
    ['09:00', '17:00', -420, 'evening'],
    ['09:00', '17:00', -300, null],
    ['09:00', '17:00', 660, null],
    ['22:00', '06:00', -480, null],
    ['22:00', '06:00', 0, 'afternoon'],
  ])(
    'for %s–%s and a difference of %i minutes returns %s',
    (start, end, differenceMin, expected) => {
      expect(suggestRecipientWindow({ start, end }, differenceMin)).toBe(expected);
    },
  );
});
