import Papa from 'papaparse';
import type { Club } from '../clubs/club-schema';
import type { Issue } from '../issues/issue-schema';
import type { PracticeSession } from '../practice/practice-schema';
import type { Round } from '../rounds/round-schema';
import { compareTeeTimes } from '../rounds/schedule';
import { getRoundClockTime, getRoundDate } from '../rounds/tee-time';
import { getDisplayHoleNumber } from '../rounds/totals';
import { toCalendarDate } from '../time';

/** Excel reads a CSV file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula in a cell of several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Null and undefined are written as blank cells. */
type CsvCell = string | number | null | undefined;
/** Maps each column heading to the function that reads its cell. */
type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

function buildCsv<Row>(rows: Row[], columns: CsvColumns<Row>): string {
  const cellReaders = Object.values(columns);
  const cells = rows.map((row) => cellReaders.map((readCell) => readCell(row)));
  const csv = Papa.unparse([Object.keys(columns), ...cells], { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string | null, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns one row per hole, oldest round first. Dates and times are those at the course. */
export function buildRoundsCsv(rounds: Round[], clubs: Club[]): string {
  const clubsById = indexById(clubs);
  const rows = [...rounds].sort(compareTeeTimes).flatMap((round) => {
    const date = getRoundDate(round);
    const time = getRoundClockTime(round);
    return round.holes.map((hole) => ({ round, date, time, hole }));
  });
  return buildCsv(rows, {
    Date: ({ date }) => date,
    'Tee time': ({ time }) => time,
    Course: ({ round }) => round.course,
    Hole: ({ round, hole }) => getDisplayHoleNumber(hole.number, round.firstHoleNumber),
    Par: ({ hole }) => hole.par,
    Strokes: ({ hole }) => hole.strokes,
    Putts: ({ hole }) => hole.putts,
    'Tee club': ({ hole }) => clubsById.get(hole.teeClubId)?.name,
    Stage: ({ round }) => round.stage,
    'Course rating': ({ round }) => round.courseRating,
    Slope: ({ round }) => round.slopeRating,
    'Time zone': ({ round }) => round.timeZone,
    'Round ID': ({ round }) => round.id,
  });
}

/** Returns one row per session, oldest first. */
export function buildPracticeCsv(sessions: PracticeSession[], issues: Issue[]): string {
  const issuesById = indexById(issues);
  const rows = [...sessions].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  return buildCsv(rows, {
    Date: (session) => session.date,
    Minutes: (session) => session.minutes,
    Balls: (session) => session.balls,
    Cost: (session) => session.cost,
    Currency: (session) => session.currency,
    Issue: (session) => issuesById.get(session.issueId)?.title,
    Notes: (session) => session.notes,
    'Issue ID': (session) => session.issueId,
  });
}

export function buildClubsCsv(clubs: Club[]): string {
  return buildCsv(clubs, {
    Name: (club) => club.name,
    Type: (club) => club.type,
    Loft: (club) => club.loft,
    'In the bag': (club) => (club.active ? 'yes' : 'no'),
  });
}

export function buildIssuesCsv(issues: Issue[], rounds: Round[]): string {
  const roundsById = indexById(rounds);
  const rows = issues.map((issue) => ({ issue, round: roundsById.get(issue.sourceRoundId) }));
  return buildCsv(rows, {
    Title: ({ issue }) => issue.title,
    Category: ({ issue }) => issue.category.replace('_', ' '),
    Stage: ({ issue }) => issue.stage.replace('_', ' '),
    'Overcome on': ({ issue }) => issue.overcomeAt && toCalendarDate(new Date(issue.overcomeAt)),
    'Source course': ({ round }) => round?.course,
    'Source date': ({ round }) => round && getRoundDate(round),
    'Source round ID': ({ issue }) => issue.sourceRoundId,
    'Issue ID': ({ issue }) => issue.id,
  });
}
