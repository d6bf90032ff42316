/** Shows the provider's hosted sign-in page. */
export interface SignInProvider {
  /** Must be listed in the `SIGN_IN_REDIRECT_URIS` setting of the Cloud Functions. */
  redirectUri: string;
  /** Resolves to the URL of the redirect to `redirectUri`, or null when the user closes the page. */
  openHostedPage(url: string): Promise<string | null>;
}
