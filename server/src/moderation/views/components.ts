import { formatFriendId, type Page, type ProfileSummary } from '@niblick/domain';
import { formatDistanceToNow } from 'date-fns';
import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

interface TextField {
  id: string;
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  value?: string;
  error?: string;
}

const dateTimeFormatter = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export function formatUtcDateTime(date: Date): string {
  return `${dateTimeFormatter.format(date)} UTC`;
}

export function renderRelativeTime(date: Date): Html {
  const text = formatDistanceToNow(date, { addSuffix: true });
  return html`<time datetime="${date.toISOString()}" title="${formatUtcDateTime(date)}"
    >${text}</time
  >`;
}

export function renderProfile({
  displayName,
  friendId,
  avatarUrl,
}: Omit<ProfileSummary, 'id'>): Html {
  const [initial] = displayName;
  const avatar = avatarUrl
    ? html`<img class="avatar" src="${avatarUrl}" alt="Profile photo" />`
    : html`<span class="avatar" aria-hidden="true">${initial}</span>`;
  return html`
    <div class="profile">
      ${avatar}
      <div>
        <p class="profile-name"><bdi>${displayName}</bdi></p>
        <p class="detail">ID ${formatFriendId(friendId)}</p>
      </div>
    </div>
  `;
}

export function renderTextField({
  id,
  name,
  label,
  type,
  autocomplete,
  value,
  error,
}: TextField): Html {
  const errorAttributes = html`aria-invalid="true" aria-describedby="${id}-error" autofocus`;
  return html`
    <div class="field">
      <label class="label" for="${id}">${label}</label>
      <input
        id="${id}"
        name="${name}"
        type="${type}"
        autocomplete="${autocomplete}"
        value="${value}"
        required
        ${error && errorAttributes}
      />
      ${error && html`<p class="field-error" id="${id}-error">${error}</p>`}
    </div>
  `;
}

export function renderAlert(text: string): Html {
  return html`<p class="notice notice-error" role="alert">${text}</p>`;
}

export function renderEmptyState(title: string, text: string): Html {
  return html`
    <section class="empty-state">
      <div class="illustration"></div>
      <h2>${title}</h2>
      <p>${text}</p>
    </section>
  `;
}

export function renderNextPageLink({ nextCursor }: Page<unknown>): Html | null {
  return nextCursor === null
    ? null
    : html`<a class="button next-page" href="?cursor=${nextCursor}">Next page</a>`;
}
