import {
  calculateRoundTotals,
  getDisplayHoleNumber,
  HOLES_PER_NINE,
  parseCalendarDate,
  type HoleResult,
  type SharedContent,
  type SharedPractice,
  type SharedRound,
} from '@niblick/domain';
import { format } from 'date-fns';
import { html } from 'hono/html';

import type { Html } from './components';

const MISSING_VALUE = '–';

function formatCalendarDate(date: string): string {
  return format(parseCalendarDate(date), 'EEE d MMM yyyy');
}

function renderMetrics(valuesByLabel: Record<string, number | null>): Html {
  const metrics = Object.entries(valuesByLabel).map(
    ([label, value]) =>
      html`<div>
        <dt class="label">${label}</dt>
        <dd>${value ?? MISSING_VALUE}</dd>
      </div>`,
  );
  return html`<dl class="metrics">${metrics}</dl>`;
}

/** A circle is under par and a square is over par, doubled for two strokes or more. */
function renderScore({ par, strokes }: HoleResult): Html {
  const scoreToPar = Math.max(-2, Math.min(2, (strokes ?? par) - par));
  return html`<span class="score" data-to-par="${scoreToPar}">${strokes ?? MISSING_VALUE}</span>`;
}

function renderNine(holes: HoleResult[], firstHoleNumber: number): Html {
  const numbers = holes.map((hole) => getDisplayHoleNumber(hole.number, firstHoleNumber));
  return html`
    <table class="scorecard" aria-label="Holes ${numbers[0]} to ${numbers.at(-1)}">
      <tr>
        <th scope="row">Hole</th>
        ${numbers.map((number) => html`<th scope="col">${number}</th>`)}
      </tr>
      <tr>
        <th scope="row">Par</th>
        ${holes.map((hole) => html`<td>${hole.par}</td>`)}
      </tr>
      <tr>
        <th scope="row">Score</th>
        ${holes.map((hole) => html`<td>${renderScore(hole)}</td>`)}
      </tr>
      <tr>
        <th scope="row">Putts</th>
        ${holes.map((hole) => html`<td>${hole.putts ?? MISSING_VALUE}</td>`)}
      </tr>
    </table>
  `;
}

function renderRound({ course, date, holes, firstHoleNumber }: SharedRound): Html {
  const { totalStrokes, totalPutts, scoredHoleCount } = calculateRoundTotals(holes);
  const secondNine = holes.slice(HOLES_PER_NINE);
  return html`
    <div class="record-summary">
      <div>
        <p class="label">Round · ${formatCalendarDate(date)}</p>
        <h2><bdi>${course}</bdi></h2>
      </div>
      ${renderMetrics({ Strokes: totalStrokes, Putts: totalPutts, Holes: scoredHoleCount })}
    </div>
    <div>
      ${renderNine(holes.slice(0, HOLES_PER_NINE), firstHoleNumber)}
      ${secondNine.length > 0 && renderNine(secondNine, firstHoleNumber)}
    </div>
  `;
}

function renderPractice({ date, minutes, balls, notes }: SharedPractice): Html {
  return html`
    <div class="record-summary">
      <div>
        <p class="label">Practice · ${formatCalendarDate(date)}</p>
        <h2>Practice session</h2>
      </div>
      ${renderMetrics({ Minutes: minutes, Balls: balls })}
    </div>
    ${notes ? html`<blockquote dir="auto">${notes}</blockquote>` : html`<p class="detail">No notes</p>`}
  `;
}

export function renderSharedContent({ type, content }: SharedContent): Html {
  return type === 'round' ? renderRound(content) : renderPractice(content);
}
