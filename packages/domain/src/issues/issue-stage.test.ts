import { expect, it } from 'vitest';
import { buildIssue } from '../../test/builders';
import {
  markIssueOvercome,
  reopenIssue,
  revertIssuePractice,
  startIssuePractice,
} from './issue-stage';

const NOW = new Date('2027-01-10T12:00:00.000Z');

it.each([
  ['found', 'in_practice'],
  ['in_practice', 'in_practice'],
  ['overcome', 'overcome'],
] as const)('practice takes an issue from %s to %s', (stage, expected) => {
  expect(startIssuePractice(buildIssue({ stage }), NOW).stage).toBe(expected);
});

it.each([
  ['in_practice', 'found'],
  ['overcome', 'overcome'],
] as const)('losing its practice takes an issue from %s to %s', (stage, expected) => {
  expect(revertIssuePractice(buildIssue({ stage }), NOW).stage).toBe(expected);
});

it('records when an issue was overcome', () => {
  expect(markIssueOvercome(buildIssue(), NOW)).toMatchObject({
    stage: 'overcome',
    overcomeAt: '2027-01-10T12:00:00.000Z',
  });
});

it.each([
  [0, 'found'],
  [2, 'in_practice'],
])('reopens an issue with %i sessions as %s', (sessionCount, stage) => {
  const overcomeIssue = markIssueOvercome(buildIssue(), NOW);

  expect(reopenIssue(overcomeIssue, sessionCount, NOW)).toMatchObject({ stage, overcomeAt: null });
});
