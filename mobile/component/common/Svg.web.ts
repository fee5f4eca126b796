import type * as Phone from './Svg';

const elements = { Circle: 'circle', Ellipse: 'ellipse', Path: 'path', Svg: 'svg' };

/** The browser's own elements take the props that we use, and spare the first download the library. */
export const { Circle, Ellipse, Path, Svg } = elements as unknown as typeof Phone;
