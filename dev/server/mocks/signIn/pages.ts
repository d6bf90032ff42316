import { readFileSync } from 'node:fs';

import { escapeUTF8 } from 'entities';

import { LOGIN_KINDS, LOGIN_NAMES, type LoginKind } from '@/dev/logins';

import { getLoginEmail } from './identity';

const STYLE_SHEET = readFileSync('dev/server/mocks/signIn/page.css', 'utf8');

const LOGIN_DESCRIPTIONS: Record<LoginKind, string> = {
  free: 'Three identifications a month',
  subscriber: 'Every feature, with the kit linked',
  expired: 'Kit linked, subscription ended',
  guide: 'Posts hatch reports',
};

function renderLoginButton(kind: LoginKind): string {
  return `<button class="login" name="email" value="${getLoginEmail(kind)}">
    <span class="avatar" aria-hidden="true">${kind[0].toUpperCase()}</span>
    <span>${LOGIN_NAMES[kind]}<small>${LOGIN_DESCRIPTIONS[kind]}</small></span>
  </button>`;
}

/** Each form posts either `email` or `error` to the URL of the page. */
export function renderLoginPage(providerName: string): string {
  return `<!doctype html>
  <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Choose a test account</title>
    <style>${STYLE_SHEET}</style>
    <header>
      <h1>Choose a test account</h1>
      <p>Mock ${providerName} sign-in for Riseform development</p>
    </header>
    <main>
      <form method="post">${LOGIN_KINDS.map(renderLoginButton).join('')}</form>
      <form method="post" class="other-account">
        <input name="email" type="email" aria-label="Email" placeholder="Or any other email" required>
        <button>Continue</button>
      </form>
      <form method="post" class="refusal">
        <button name="error" value="access_denied">Refuse sign-in</button>
      </form>
    </main>
  </html>`;
}

/** The response of `response_mode=form_post`: a form that submits itself to `redirectUri`. */
export function renderFormPost(
  redirectUri: string,
  fields: Record<string, string>
): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${name}" value="${escapeUTF8(value)}">`
  );
  return `<!doctype html>
  <body onload="document.forms[0].submit()">
    <form method="post" action="${escapeUTF8(redirectUri)}">${inputs.join('')}</form>
  </body>`;
}
