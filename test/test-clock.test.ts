afterEach(() => jest.useRealTimers());

it('starts at midday on the fixed date', () => {
  expect(new Date().toISOString()).toMatch(/^2027-01-10T12:/);
});

it('starts at the same time under fake timers', () => {
  jest.useFakeTimers();

  expect(new Date().toISOString()).toMatch(/^2027-01-10T12:/);
});
