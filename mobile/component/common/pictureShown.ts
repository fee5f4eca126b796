import { createContext } from 'react';

/** Called when a picture inside it has loaded and is drawn. A map's marker listens, to draw itself again. */
export const OnPictureShown = createContext<(() => void) | undefined>(undefined);
