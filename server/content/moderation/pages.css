/* The layout of each page. */

.site-header {
  border-bottom: 1px solid var(--divider);
}

.skip-link {
  position: absolute;
  top: 12px;
  left: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);

  &:not(:focus) {
    clip-path: inset(50%);
  }
}

.wordmark {
  font: 600 1.75rem/1.2 var(--serif);
  letter-spacing: -0.02em;
}

.masthead {
  background: var(--brand);
  color: var(--on-brand);

  .container,
  form {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    min-height: 68px;
  }

  .label {
    margin-left: 4px;
    color: var(--flag);
    white-space: nowrap;
  }

  button {
    min-height: 44px;
    padding: 0;
    border: 0;
    outline-color: var(--flag);
    background: none;
    color: inherit;
    font: 500 1rem var(--serif);
    white-space: nowrap;
  }
}

.moderator-name {
  color: var(--on-brand-secondary);
  font-size: 0.8125rem;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: 28px;
  font: 500 1.0625rem var(--serif);

  a {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 52px;
    color: var(--secondary-text);
    text-decoration: none;
  }

  a:hover,
  a[aria-current='page'] {
    color: var(--text);
  }

  a[aria-current='page'] {
    box-shadow: 0 2px var(--primary);
  }
}

.count {
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: 600 0.6875rem/20px var(--sans);
  text-align: center;
}

.page {
  padding-bottom: 64px;

  > .notice,
  .next-page {
    margin-top: 24px;
  }
}

.page-heading {
  padding-block: 32px 16px;
  border-bottom: 1px solid var(--text);

  p {
    margin-top: 4px;
    color: var(--secondary-text);
  }
}

.queue-item {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
  gap: 24px 56px;
  padding-block: 32px;
  border-bottom: 1px solid var(--outline);
}

.actions,
.actions .stack {
  gap: 12px;
}

.actions form + form {
  margin-top: 12px;
}

.byline,
.record-summary,
.suspended-user {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.metrics {
  display: flex;
  gap: 28px;

  div {
    display: flex;
    flex-direction: column-reverse;
  }

  dd {
    font: 600 1.875rem/1.15 var(--serif);
  }
}

.scorecard {
  padding-block: 8px;
  border-collapse: separate;
  border-spacing: 0 2px;
  border-top: 1px solid var(--divider);
  color: var(--secondary-text);
  font: 500 0.875rem var(--serif);
  text-align: center;

  th,
  td {
    padding: 0;
  }

  th {
    color: var(--tertiary-text);
    font: 600 0.6875rem var(--sans);
  }

  th[scope='row'] {
    width: 40px;
    text-align: left;
  }
}

.score {
  display: inline-grid;
  place-items: center;
  width: 21px;
  height: 21px;
  margin-block: 4px;
  border: 1px solid transparent;
  outline-offset: 1px;
  color: var(--text);
  font-weight: 600;
  line-height: 1;
  white-space: nowrap;

  &[data-to-par='1'],
  &[data-to-par='2'] {
    border-color: var(--outline);
    border-radius: 2px;
  }

  &[data-to-par^='-'] {
    border-color: var(--primary);
    border-radius: 50%;
  }

  &[data-to-par='2'] {
    outline: 1px solid var(--outline);
  }

  &[data-to-par='-2'] {
    outline: 1px solid var(--primary);
  }
}

.reported-content {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--card);

  img.avatar {
    width: 96px;
    height: 96px;
    border-radius: 12px;
  }
}

.suspended-user {
  padding-block: 16px;
  border-bottom: 1px solid var(--divider);

  .profile {
    flex: 1 1 260px;
  }
}

.history {
  text-align: left;

  tr {
    border-bottom: 1px solid var(--divider);
  }

  th,
  td {
    padding: 12px 16px 12px 0;
    vertical-align: top;
  }

  tbody th {
    font: 500 1.0625rem/1.3 var(--serif);
  }
}

.error-page {
  min-height: 90dvh;

  .button {
    margin-top: 16px;
  }
}

.sign-in {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100dvh;

  header {
    align-content: end;
    padding: 48px;
    background: var(--brand) url('contours.svg') center / cover;
    color: var(--on-brand);
  }

  .wordmark {
    font-size: 3.5rem;
  }

  .tagline {
    color: var(--on-brand-secondary);
    font: 500 1.0625rem var(--serif);
  }

  main {
    align-content: center;
    padding: 32px 20px;
  }

  form {
    max-width: 360px;
    margin-inline: auto;
  }
}

@media (width < 760px) {
  .queue-item {
    grid-template-columns: minmax(0, 1fr);
  }

  .tabs {
    justify-content: space-between;
    column-gap: 4px;
    font-size: clamp(0.8125rem, 4vw, 1.0625rem);
  }

  .count {
    min-width: 0;
    margin-left: -2px;
    padding: 0;
    background: none;
    color: var(--primary);
  }

  .moderator-name {
    display: none;
  }

  .history {
    thead {
      display: none;
    }

    tr {
      display: grid;
      gap: 8px;
      padding-block: 16px;
    }

    th,
    td {
      padding: 0;
    }
  }

  .sign-in {
    grid-template: 260px auto / minmax(0, 1fr);
    align-content: start;

    header {
      padding: 20px;
    }
  }
}
