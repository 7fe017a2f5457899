:root {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

#root > p {
  margin: auto;
}

/* A phone draws no ring around the field being typed in. */
#root :is(input, textarea) {
  outline: none;
}

/* A phone keeps a covered screen laid out. Without that, its list's rows would measure 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

main {
  --short-side: 390px;
  --long-side: 844px;
  height: 100%;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 24px;
  background: light-dark(#d9d5c7, #26252c);
}

main:has(#tablet:checked) {
  --short-side: 820px;
  --long-side: 1180px;
}

nav {
  display: grid;
  gap: 12px;
  white-space: nowrap;
}

iframe {
  width: var(--short-side);
  height: var(--long-side);
  max-width: calc(100vw - 160px);
  max-height: calc(100vh - 32px);
  border: 8px solid #000;
  border-radius: 30px;
}

main:has(#tablet:checked):not(:has(#turned:checked)) iframe,
main:has(#turned:checked):not(:has(#tablet:checked)) iframe {
  width: var(--long-side);
  height: var(--short-side);
}

main:has(#tablet:checked):has(#turned:checked) iframe {
  max-height: none;
  zoom: 0.6;
}
