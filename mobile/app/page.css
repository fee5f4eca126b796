body [dir='auto'],
body input,
body textarea {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif;
}

/* A field shows focus by its border. */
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
