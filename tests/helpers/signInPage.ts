import { decodeHTML } from 'entities';

import { APP_REDIRECT_URI } from '@/lib/domain/signIn';

function postForm(url, fields) {
  return fetch(url, {
    method: 'POST',
    redirect: 'manual',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });
}

function submitHtmlForm(html) {
  const [, action] = html.match(/action="(.+?)"/);
  const inputs = [...html.matchAll(/name="(\w+)" value="(.*?)"/g)];
  return postForm(
    action,
    inputs.map(([, name, value]) => [name, decodeHTML(value)])
  );
}

async function followRedirectsToApp(response) {
  if (response.status >= 400)
    throw new Error(`${response.url} returned ${response.status}`);
  const location = response.headers.get('Location');
  if (location === null)
    return followRedirectsToApp(await submitHtmlForm(await response.text()));
  if (location.startsWith(APP_REDIRECT_URI)) return location;
  return followRedirectsToApp(await fetch(location, { redirect: 'manual' }));
}

/**
 * Acts as the browser: opens `url`, submits `fields` (`email` or `error`) on
 * the mock provider's page, and resolves to the link that returns to the app.
 */
export async function submitSignInPage(url, fields) {
  const loginPage = await fetch(url);
  return followRedirectsToApp(await postForm(loginPage.url, fields));
}

/** Makes the next hosted pages that `services` opens answer with `fields`. */
export function answerSignInPage(services, fields) {
  services.signInProvider.openHostedPage.mockImplementation((url) =>
    submitSignInPage(url, fields)
  );
}
