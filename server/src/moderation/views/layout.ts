import { html } from 'hono/html';

import type { PageContext } from '../page-context';
import type { Html } from './components';

interface PageHeading {
  /** Also selects the tab with this title. */
  title: 'Review' | 'Reports' | 'Suspended' | 'History';
  description: string;
}

export function renderDocument(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Niblick moderation</title>
        <link rel="icon" href="/moderation/assets/icon.svg" />
        <link rel="stylesheet" href="/moderation/assets/base.css" />
        <link rel="stylesheet" href="/moderation/assets/pages.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

function renderTabs(context: PageContext, currentTitle: string): Html[] {
  const tabs = [
    { title: 'Review', path: '/moderation', count: context.pendingRecordCount },
    { title: 'Reports', path: '/moderation/reports', count: context.openReportCount },
    { title: 'Suspended', path: '/moderation/suspended', count: 0 },
    { title: 'History', path: '/moderation/history', count: 0 },
  ];
  return tabs.map(
    ({ title, path, count }) => html`
      <a href="${path}" aria-current="${title === currentTitle ? 'page' : 'false'}">
        ${title} ${count > 0 && html`<span class="count">${count}</span>`}
      </a>
    `,
  );
}

export function renderPage(
  context: PageContext,
  { title, description }: PageHeading,
  content: Html,
): Html {
  const body = html`
    <header class="site-header">
      <a class="skip-link" href="#content">Skip to content</a>
      <div class="masthead">
        <div class="container">
          <p class="wordmark">Niblick <span class="label">Moderation</span></p>
          <form method="post" action="/moderation/sign-out">
            <bdi class="moderator-name">${context.moderatorName}</bdi>
            <button>Sign out</button>
          </form>
        </div>
      </div>
      <nav class="tabs container" aria-label="Sections">${renderTabs(context, title)}</nav>
    </header>
    <main class="container page" id="content">
      ${context.notice && html`<p class="notice" role="status">${context.notice}</p>`}
      <div class="page-heading">
        <h1>${title}</h1>
        <p>${description}</p>
      </div>
      ${content}
    </main>
  `;
  return renderDocument(title, body);
}

export function renderErrorPage(status: number, message: string): Html {
  const title = status === 404 ? 'No longer available' : 'That didn’t work';
  const body = html`
    <main class="container empty-state error-page">
      <div class="illustration"></div>
      <h1>${title}</h1>
      <p>${message}</p>
      <a class="button primary" href="/moderation">Back to review</a>
    </main>
  `;
  return renderDocument(title, body);
}
