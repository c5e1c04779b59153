import { formatFriendId, type Page } from '@niblick/domain';
import { html } from 'hono/html';

import type { ModerationActionType } from '../../db/schema';
import type { AuditEntry } from '../audit-log';
import type { PageContext } from '../page-context';
import { formatUtcDateTime, renderEmptyState, renderNextPageLink, type Html } from './components';
import { renderPage } from './layout';

const HEADING = { title: 'History', description: 'Who did what, newest first.' } as const;

const ACTION_LABELS: Record<ModerationActionType, string> = {
  approve_record: 'Approved a record',
  reject_record: 'Rejected a record',
  dismiss_report: 'Dismissed a report',
  hide_post: 'Hid a post',
  hide_message: 'Hid a message',
  reset_profile: 'Reset a name and photo',
  suspend_user: 'Suspended an account',
  reinstate_user: 'Reinstated an account',
};

function renderEntry({ type, reason, targetUser, moderatorEmail, createdAt }: AuditEntry): Html {
  return html`
    <tr>
      <th scope="row">${ACTION_LABELS[type]} <span class="detail">${reason}</span></th>
      <td>
        <bdi>${targetUser.displayName}</bdi>
        <span class="detail">ID ${formatFriendId(targetUser.friendId)}</span>
      </td>
      <td>
        By ${moderatorEmail ?? 'a deleted account'}
        <span class="detail">${formatUtcDateTime(createdAt)}</span>
      </td>
    </tr>
  `;
}

function renderTable(entries: AuditEntry[]): Html {
  return html`
    <table class="history">
      <thead class="label">
        <tr>
          <th scope="col">Action</th>
          <th scope="col">Golfer</th>
          <th scope="col">Moderator</th>
        </tr>
      </thead>
      <tbody>
        ${entries.map(renderEntry)}
      </tbody>
    </table>
  `;
}

export function renderHistoryPage(context: PageContext, page: Page<AuditEntry>): Html {
  const content =
    page.items.length === 0
      ? renderEmptyState('No decisions yet', 'Every review and every closed report is listed here.')
      : html`${renderTable(page.items)} ${renderNextPageLink(page)}`;
  return renderPage(context, HEADING, content);
}
