import { expect, it } from 'vitest';
import { practiceFormSchema } from './practice-schema';

const VALID_INPUT = {
  date: '2027-01-10',
  minutes: '45',
  balls: '60',
  cost: '8.50',
  currency: 'USD',
  issueId: null,
  notes: '',
};
const MINUTES_MESSAGE = 'Enter whole minutes, from 1 to 600';
const COST_MESSAGE = 'Enter a cost of 0 or more with up to two decimals, like 12.50';

it.each([
  ['cost', '12,50', '12.50'],
  ['cost', ' 12.50 ', '12.50'],
  ['cost', '£12.5', '12.50'],
  ['cost', '12.', '12.00'],
  ['cost', ',5', '0.50'],
  ['cost', '1,234.50', '1234.50'],
  ['cost', '1.234,50', '1234.50'],
  ['cost', '', '0.00'],
  ['minutes', ' 1 ', 1],
  ['minutes', '600', 600],
  ['balls', '', 0],
  ['balls', '2,000', 2000],
  ['currency', ' gbp', 'GBP'],
  ['notes', ' Ladder drill ⛳️🏌️ ', 'Ladder drill ⛳️🏌️'],
])('reads the %s "%s" as %o', (field, text, expected) => {
  expect(practiceFormSchema.parse({ ...VALID_INPUT, [field]: text })).toHaveProperty(
    field,
    expected,
  );
});

it.each([
  ['cost', '-1', COST_MESSAGE],
  ['cost', '1,234', COST_MESSAGE],
  ['cost', 'free', COST_MESSAGE],
  ['minutes', '', MINUTES_MESSAGE],
  ['minutes', '0', MINUTES_MESSAGE],
  ['minutes', '601', MINUTES_MESSAGE],
  ['minutes', '1.5', MINUTES_MESSAGE],
  ['balls', '2001', 'Enter a whole number from 0 to 2,000'],
  ['date', '2027-02-30', 'Choose a date'],
  ['notes', 'a\0b', 'This has a character that we can’t save'],
  ['notes', '\ud83c', 'This has a character that we can’t save'],
])('refuses the %s %j and says why', (field, text, message) => {
  const { error } = practiceFormSchema.safeParse({ ...VALID_INPUT, [field]: text });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});
