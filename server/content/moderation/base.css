/* Tokens, elements and controls. The colours are those of the app, in constants/theme.ts. */

@font-face {
  font-family: Fraunces;
  font-weight: 500;
  src: url('Fraunces_500Medium.ttf');
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('Fraunces_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#faf8f3, #121815);
  --card: light-dark(#ffffff, #1b231f);
  --fill: light-dark(#f0ede4, #242e28);
  --primary-container: light-dark(#e1ebe3, #22362b);
  --divider: light-dark(#e2ded2, #2f3a33);
  --outline: light-dark(#8a8c80, #6c7a70);
  --text: light-dark(#18201c, #efece2);
  --secondary-text: light-dark(#4d554f, #bcc0b4);
  --tertiary-text: light-dark(#62685f, #9da498);
  --primary: light-dark(#0b4f38, #9ccba8);
  --on-primary: light-dark(#faf8f3, #121815);
  --error: light-dark(#a03a2b, #eb9584);
  --error-container: light-dark(#f8e6e1, #3a221d);
  --brand: #0b4f38;
  --on-brand: #faf8f3;
  --on-brand-secondary: #cfe3d5;
  --flag: #e3c173;
  --serif: Fraunces, Georgia, serif;
  --sans: system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--sans);
  overflow-wrap: anywhere;
}

h1 {
  font: 600 2rem/1.2 var(--serif);
  letter-spacing: -0.5px;
}

h2 {
  font: 500 1.5rem/1.25 var(--serif);
}

table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding-inline: 0;
}

blockquote {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--fill);
  white-space: pre-wrap;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.container {
  max-width: 1000px;
  margin-inline: auto;
  padding-inline: 20px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.label {
  color: var(--tertiary-text);
  font: 600 0.6875rem/1.6 var(--sans);
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

.detail {
  display: block;
  color: var(--secondary-text);
  font: 0.8125rem/1.4 var(--sans);
  text-decoration-color: var(--outline);
  text-underline-offset: 3px;
}

.button {
  display: inline-grid;
  place-items: center;
  min-height: 48px;
  padding: 0 24px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: 500 1.0625rem/1.3 var(--serif);
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    background: var(--fill);
  }

  &:active {
    scale: 0.97;
  }

  &.primary {
    border-color: transparent;
    background: var(--primary);
    color: var(--on-primary);
  }

  &.primary:hover {
    opacity: 0.9;
  }

  &.destructive {
    border-color: var(--error);
    color: var(--error);
  }
}

.field {
  display: grid;
  gap: 4px;

  input {
    width: 100%;
    min-height: 48px;
    padding: 0 14px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--card);
    color: inherit;
    font: inherit;
    outline-offset: -1px;
  }

  input[aria-invalid] {
    border-color: var(--error);
    outline-color: var(--error);
  }
}

.field-error {
  margin-top: 4px;
  color: var(--error);
  font-size: 0.8125rem;
}

.checkbox {
  display: flex;
  gap: 12px;
  padding-block: 8px;
  cursor: pointer;

  input {
    flex: none;
    width: 22px;
    height: 22px;
    border: 1px solid var(--outline);
    border-radius: 6px;
    background: var(--card);
    appearance: none;
  }

  input:checked {
    border-color: var(--primary);
    background: var(--primary);
  }

  /* The tick is two sides of a rotated box. */
  input:checked::after {
    content: '';
    display: block;
    width: 5px;
    height: 10px;
    margin: 3px auto;
    border: solid var(--on-primary);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
  }
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
}

.notice-error,
.badge {
  background: var(--error-container);
  color: var(--error);
}

.badge {
  padding: 4px 8px;
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 600;
}

.profile {
  display: flex;
  align-items: center;
  gap: 12px;
}

.profile-name {
  font: 500 1.0625rem/1.3 var(--serif);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font: 600 1.125rem var(--serif);
  text-transform: uppercase;
}

.empty-state {
  display: grid;
  justify-items: center;
  align-content: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;
  text-wrap: balance;

  p {
    max-width: 36ch;
    color: var(--secondary-text);
  }
}

.illustration {
  width: 260px;
  height: 170px;
  margin-bottom: 12px;
  background: var(--primary);
  mask: url('green.svg') center / contain no-repeat;
}
