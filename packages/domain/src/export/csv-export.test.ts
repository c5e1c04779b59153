import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  buildClub,
  buildHoles,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
} from '../../test/builders';
import { buildClubsCsv, buildIssuesCsv, buildPracticeCsv, buildRoundsCsv } from './csv-export';

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

describe('buildRoundsCsv', () => {
  it('writes an 18 and a 9 as 27 rows', () => {
    const rounds = [buildPlayedRound(), buildPlayedRound({ holeCount: 9, totalStrokes: 45 })];

    expect(parseRows(buildRoundsCsv(rounds, []))).toHaveLength(27);
  });

  it('leaves unrecorded putts blank and keeps zero putts', () => {
    const holes = buildHoles([{ strokes: 4 }, { strokes: 3, putts: 0 }]);

    const rows = parseRows(buildRoundsCsv([buildRound({ holes })], []));

    expect(rows.map((row) => row.Putts)).toEqual(['', '0']);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+44 Links', "'+44 Links"],
    ['-2 Club', "'-2 Club"],
    ['@Home', "'@Home"],
  ])('keeps a course named %s as text', (course, expectedCell) => {
    const [row] = parseRows(buildRoundsCsv([buildRound({ course })], []));

    expect(row?.Course).toBe(expectedCell);
  });

  it('keeps accents, commas and quotes', () => {
    const [row] = parseRows(buildRoundsCsv([buildRound({ course: 'Évian, "Le Château"' })], []));

    expect(row?.Course).toBe('Évian, "Le Château"');
  });

  it('writes a round whose time zone the device does not know', () => {
    const rounds = [buildRound({ timeZone: 'Europe/Unknown' })];

    expect(parseRows(buildRoundsCsv(rounds, []))).toHaveLength(18);
  });

  it('starts with a byte order mark', () => {
    expect(buildRoundsCsv([], []).codePointAt(0)).toBe(0xfeff);
  });

  it('writes the date and time at the course', () => {
    const round = buildRound({ teeTime: '2027-06-14T00:30:00.000Z', timeZone: 'America/Chicago' });

    const [row] = parseRows(buildRoundsCsv([round], []));

    expect(row).toMatchObject({ Date: '2027-06-13', 'Tee time': '19:30' });
  });

  it('numbers a back nine from 10', () => {
    const [row] = parseRows(
      buildRoundsCsv([buildRound({ holeCount: 9, firstHoleNumber: 10 })], []),
    );

    expect(row?.Hole).toBe('10');
  });

  it('names the tee club', () => {
    const club = buildClub({ name: '3 wood' });
    const round = buildRound({ holes: buildHoles([{ strokes: 5, teeClubId: club.id }]) });

    const [row] = parseRows(buildRoundsCsv([round], [club]));

    expect(row?.['Tee club']).toBe('3 wood');
  });
});

describe('buildPracticeCsv', () => {
  it('writes a session with the title of its issue', () => {
    const issue = buildIssue({ title: 'Lag putts' });
    const session = buildPracticeSession({ date: '2027-01-08', cost: '8.50', issueId: issue.id });

    const [row] = parseRows(buildPracticeCsv([session], [issue]));

    expect(row).toMatchObject({ Date: '2027-01-08', Cost: '8.50', Issue: 'Lag putts' });
  });

  it('keeps a formula in a note of several lines as text', () => {
    const [row] = parseRows(buildPracticeCsv([buildPracticeSession({ notes: '=1+1\nGood' })], []));

    expect(row?.Notes).toBe("'=1+1\nGood");
  });
});

describe('buildClubsCsv', () => {
  it('writes a retired club without a loft', () => {
    const club = buildClub({ name: 'Old blade', type: 'putter', loft: null, active: false });

    expect(buildClubsCsv([club])).toBe('\uFEFFName,Type,Loft,In the bag\r\nOld blade,putter,,no');
  });

  it('writes only the headings when there are no clubs', () => {
    expect(buildClubsCsv([])).toBe('\uFEFFName,Type,Loft,In the bag');
  });
});

describe('buildIssuesCsv', () => {
  it('names the source round', () => {
    const round = buildPlayedRound({ course: 'Saltings', teeTime: '2026-12-05T09:00:00.000Z' });

    const [row] = parseRows(buildIssuesCsv([buildIssue({ sourceRoundId: round.id })], [round]));

    expect(row).toMatchObject({ 'Source course': 'Saltings', 'Source date': '2026-12-05' });
  });

  it('leaves the source blank for an issue without a source round', () => {
    const [row] = parseRows(buildIssuesCsv([buildIssue()], []));

    expect(row).toMatchObject({ 'Source course': '', 'Source date': '' });
  });
});
