@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/inter/700.css';
@import '@fontsource/inter/800.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  overscroll-behavior: none;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A new message lays out only its own list. */
[role='log'] > :first-child {
  position: absolute;
  inset: 0;
  contain: strict;
}

@media (hover: hover) {
  /* A wash that shows on any fill, light or dark. */
  :is(button, [role='tab'], [role='checkbox']):not(
      [aria-disabled='true']
    ):hover {
    background-image: linear-gradient(#94a3b81f, #94a3b81f);
  }
}

/* Chromium drops a click if the part that was pressed is replaced, as when a thumbnail loads. */
button > * {
  pointer-events: none;
}
