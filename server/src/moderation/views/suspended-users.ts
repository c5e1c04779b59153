import type { Page } from '@niblick/domain';
import { html } from 'hono/html';

import type { PageContext } from '../page-context';
import type { SuspendedUser } from '../suspensions';
import {
  renderEmptyState,
  renderNextPageLink,
  renderProfile,
  renderRelativeTime,
  type Html,
} from './components';
import { renderPage } from './layout';

const HEADING = {
  title: 'Suspended',
  description: 'These golfers can’t sign in, and nobody can see them. Their records are kept.',
} as const;

function renderSuspendedUser(user: SuspendedUser): Html {
  // The avatar of a suspended user is not served.
  const profile = renderProfile({ ...user, avatarUrl: null });
  return html`
    <article class="suspended-user" aria-label="${user.displayName}">
      ${profile}
      <p class="detail">Suspended ${renderRelativeTime(user.suspendedAt)}</p>
      <form method="post" action="/moderation/suspended/${user.id}/reinstate">
        <button class="button">Reinstate</button>
      </form>
    </article>
  `;
}

export function renderSuspendedUsersPage(context: PageContext, page: Page<SuspendedUser>): Html {
  const content =
    page.items.length === 0
      ? renderEmptyState('Nobody is suspended', 'You can suspend an account from a report.')
      : html`${page.items.map(renderSuspendedUser)} ${renderNextPageLink(page)}`;
  return renderPage(context, HEADING, content);
}
