/** Offered with the session token as the second subprotocol: a browser can set no header, and a URL gets logged. */
export const SOCKET_PROTOCOL = 'moto';

/** The close code for a token that is not, or is no longer, valid. The app treats it as a 401. */
export const SOCKET_SIGNED_OUT = 4401;
