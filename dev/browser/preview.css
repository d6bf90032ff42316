/* Removes the browser's own input styles, which a phone does not have. */
input,
textarea {
  outline: none;
}

::placeholder {
  color: var(--color-muted-foreground) !important;
}
