body [dir='auto'],
body input,
body textarea {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif;
}

/* A field shows focus by its border, and a dialog takes it only to hold the keyboard inside. */
[role='dialog'] [tabindex='-1'],
body input,
body textarea {
  outline: none;
}

/* Tailwind's reset would override the colour that a field asks for. */
body input::placeholder,
body textarea::placeholder,
body input:placeholder-shown,
body textarea:placeholder-shown {
  color: var(--placeholderTextColor);
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* Written by scripts/icon-font.mjs. */
@font-face {
  font-family: Ionicons;
  src: url('../assets/dist/Ionicons.woff2');
  font-display: block;
}

/* Both stand among views, which are all positioned and never shrink. */
.glyph,
.art {
  position: relative;
  flex: none;
  pointer-events: none;
  user-select: none;
}

.glyph {
  display: block;
  width: 1em;
  font: 1em/1 Ionicons;
  text-align: center;
}

.art {
  max-width: none;
  object-fit: contain;
}

/* While the app downloads. */
#root:empty {
  background: url('../assets/art/scooter-yellow.webp') center / 120px no-repeat;
}

@media (prefers-reduced-motion: no-preference) {
  .shimmer {
    animation: shimmer 0.9s infinite alternate;
  }

  [aria-modal='true'] {
    animation: fade-in 0.15s;
  }

  .pop-in {
    animation: pop-in 0.5s cubic-bezier(0.3, 1.6, 0.5, 1);
  }
}

@keyframes shimmer {
  to {
    opacity: 0.5;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes pop-in {
  from {
    transform: scale(0);
  }
}
