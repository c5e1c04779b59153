import { REPORT_REASON_LABELS, type Page } from '@niblick/domain';
import { html } from 'hono/html';

import type { PageContext } from '../page-context';
import type { OpenReport } from '../reports';
import { RESET_DISPLAY_NAME, SANCTIONS_BY_TARGET_TYPE, type Sanction } from '../sanctions';
import {
  renderEmptyState,
  renderNextPageLink,
  renderProfile,
  renderRelativeTime,
  type Html,
} from './components';
import { renderPage } from './layout';

const HEADING = {
  title: 'Reports',
  description: 'Oldest first. Names, photos and text appear as they were when reported.',
} as const;

const SANCTION_TEXTS: Record<Sanction, { label: string; effect: string }> = {
  hide_post: { label: 'Hide the post', effect: 'It leaves the board for good.' },
  hide_message: { label: 'Hide the message', effect: 'Neither golfer can read it again.' },
  reset_profile: {
    label: 'Reset name and photo',
    effect: `The name becomes “${RESET_DISPLAY_NAME}” and the photo is deleted.`,
  },
  suspend_user: { label: 'Suspend the account', effect: 'Signed out and hidden until reinstated.' },
};

function listAvailableSanctions({ targetType, isTargetSuspended }: OpenReport): Sanction[] {
  const sanctions = SANCTIONS_BY_TARGET_TYPE[targetType];
  return isTargetSuspended
    ? sanctions.filter((sanction) => sanction !== 'suspend_user')
    : sanctions;
}

function renderSanctionCheckbox(sanction: Sanction): Html {
  const { label, effect } = SANCTION_TEXTS[sanction];
  return html`
    <label class="checkbox">
      <input type="checkbox" name="${sanction}" />
      <span>${label} <span class="detail">${effect}</span></span>
    </label>
  `;
}

function renderReportedContent(report: OpenReport): Html {
  const profile = renderProfile({
    displayName: report.reportedName,
    friendId: report.targetFriendId,
    avatarUrl: report.hasReportedAvatar ? `/moderation/reports/${report.id}/avatar` : null,
  });
  return html`
    <div class="stack reported-content">
      <div class="byline">
        ${profile} ${report.isTargetSuspended && html`<span class="badge">Suspended</span>`}
      </div>
      ${report.reportedText && html`<blockquote dir="auto">${report.reportedText}</blockquote>`}
    </div>
  `;
}

function renderReport(report: OpenReport, error?: string): Html {
  const path = `/moderation/reports/${report.id}`;
  return html`
    <article
      class="queue-item"
      aria-label="Report on ${report.reportedName}’s ${report.targetType}"
    >
      <div class="stack">
        <div>
          <p class="label">Reported ${report.targetType}</p>
          <h2>${REPORT_REASON_LABELS[report.reason]}</h2>
        </div>
        ${renderReportedContent(report)}
        <div>
          <p class="detail">
            Reported by <bdi>${report.reporterName}</bdi> ${renderRelativeTime(report.createdAt)}
          </p>
          ${report.note && html`<q dir="auto">${report.note}</q>`}
        </div>
      </div>
      <form class="stack actions" method="post" action="${path}/resolve">
        <fieldset>
          <legend class="label">Actions</legend>
          ${listAvailableSanctions(report).map(renderSanctionCheckbox)}
          ${error && html`<p class="field-error" role="alert">${error}</p>`}
        </fieldset>
        <button class="button primary">Apply and close</button>
        <button class="button" formaction="${path}/dismiss">Dismiss</button>
      </form>
    </article>
  `;
}

export function renderReportsPage(context: PageContext, page: Page<OpenReport>): Html {
  const content =
    page.items.length === 0
      ? renderEmptyState('No open reports', 'Reported posts, profiles and messages arrive here.')
      : html`${page.items.map((report) => renderReport(report))} ${renderNextPageLink(page)}`;
  return renderPage(context, HEADING, content);
}

export function renderReportPage(context: PageContext, report: OpenReport, error: string): Html {
  return renderPage(context, HEADING, renderReport(report, error));
}
