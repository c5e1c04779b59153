import type { Page } from '@niblick/domain';
import { html } from 'hono/html';

import { toProfileSummary } from '../../social/profiles';
import type { PageContext } from '../page-context';
import type { PendingRecord } from '../review';
import {
  renderAlert,
  renderEmptyState,
  renderNextPageLink,
  renderProfile,
  renderRelativeTime,
  renderTextField,
  type Html,
} from './components';
import { renderPage } from './layout';
import { renderSharedContent } from './shared-content';

const HEADING = {
  title: 'Review',
  description: 'Oldest first. Other golfers will see exactly what you see here.',
} as const;

const CONTENT_CHANGED_MESSAGE =
  'The owner changed this record while you had it open, so nothing was decided. This is the new version.';

/** The state of a decision that was submitted and not accepted. */
interface ReviewForm {
  reason?: string;
  reasonError?: string;
  isContentChanged?: boolean;
}

function renderRecord(record: PendingRecord, form: ReviewForm): Html {
  const path = `/moderation/records/${record.id}`;
  const hashInput = html`<input type="hidden" name="contentHash" value="${record.contentHash}" />`;
  const reasonField = renderTextField({
    id: `reason-${record.id}`,
    name: 'reason',
    label: 'Reason for rejecting',
    type: 'text',
    autocomplete: 'on',
    value: form.reason,
    error: form.reasonError,
  });
  return html`
    <article class="queue-item" aria-label="${record.owner.displayName}’s ${record.type}">
      <div class="stack">
        <div class="byline">
          ${renderProfile(toProfileSummary(record.owner))}
          <a class="detail" href="${path}">Sent ${renderRelativeTime(record.submittedAt)}</a>
        </div>
        ${renderSharedContent(record)}
      </div>
      <div class="stack actions">
        <form class="stack" method="post" action="${path}/approve">
          ${hashInput}
          <button class="button primary">Approve</button>
        </form>
        <form class="stack" method="post" action="${path}/reject" novalidate>
          ${hashInput} ${reasonField}
          <button class="button destructive">Reject</button>
        </form>
      </div>
    </article>
  `;
}

export function renderQueuePage(context: PageContext, page: Page<PendingRecord>): Html {
  const content =
    page.items.length === 0
      ? renderEmptyState(
          'Nothing to review',
          'Rounds and practice sessions wait here when their owners publish them.',
        )
      : html`${page.items.map((record) => renderRecord(record, {}))} ${renderNextPageLink(page)}`;
  return renderPage(context, HEADING, content);
}

export function renderRecordPage(
  context: PageContext,
  record: PendingRecord,
  form: ReviewForm,
): Html {
  const alert = form.isContentChanged && renderAlert(CONTENT_CHANGED_MESSAGE);
  return renderPage(context, HEADING, html`${alert} ${renderRecord(record, form)}`);
}
