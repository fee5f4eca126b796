/** The web build talks to the server that served it. */
export const serverUrl = window.location.origin;
