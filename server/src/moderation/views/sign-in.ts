import { html } from 'hono/html';

import { renderAlert, renderTextField, type Html } from './components';
import { renderDocument } from './layout';

interface SignInForm {
  email?: string;
  fieldErrors?: { email?: string[]; password?: string[] };
  formError?: string;
}

export function renderSignInPage({ email, fieldErrors, formError }: SignInForm): Html {
  const emailField = renderTextField({
    id: 'email',
    name: 'email',
    label: 'Email',
    type: 'email',
    autocomplete: 'username',
    value: email,
    error: fieldErrors?.email?.[0],
  });
  const passwordField = renderTextField({
    id: 'password',
    name: 'password',
    label: 'Password',
    type: 'password',
    autocomplete: 'current-password',
    error: fieldErrors?.password?.[0],
  });
  const body = html`
    <div class="sign-in">
      <header>
        <p class="wordmark">Niblick</p>
        <p class="tagline">Keep the Fairway friendly.</p>
      </header>
      <main>
        <form class="stack" method="post" action="/moderation/sign-in" novalidate>
          <div>
            <p class="label">Moderation</p>
            <h1>Sign in</h1>
          </div>
          ${formError && renderAlert(formError)} ${emailField} ${passwordField}
          <button class="button primary">Sign in</button>
          <p class="detail">
            Use your Niblick account. If you’ve forgotten the password, reset it in the app.
          </p>
        </form>
      </main>
    </div>
  `;
  return renderDocument('Sign in', body);
}
