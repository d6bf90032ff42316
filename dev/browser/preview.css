/* Removes the browser's own input styles, which a phone does not have. */
input,
textarea {
  color: var(--color-foreground) !important;
  outline: none;
}

::placeholder {
  color: var(--color-muted-foreground) !important;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list measures each row as 0 and mounts hundreds. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
