import { buildCalendarMonth } from '../utils/calendar-month';

it('puts the first day under its weekday', () => {
  const [firstWeek] = buildCalendarMonth('2027-01-20', 0).weeks;

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

it('adds a sixth week when the month needs one', () => {
  expect(buildCalendarMonth('2027-01-20', 0).weeks[5]?.[0]).toBe('2027-01-31');
});

it('goes from the 31st to a shorter month', () => {
  expect(buildCalendarMonth('2027-03-31', -1).title).toBe('February 2027');
});
