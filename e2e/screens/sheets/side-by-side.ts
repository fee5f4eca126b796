import sharp from 'sharp';

export interface Shot {
  state: string;
  picture: Buffer;
}

const [GAP, CAPTION, WIDEST] = [12, 28, 2100];

/** In rows, each under its state's name. */
export async function saveSideBySide(shots: Shot[], file: string) {
  const { width, height } = await sharp(shots[0]!.picture).metadata();
  const columns = Math.min(shots.length, Math.max(2, Math.floor(WIDEST / (width + GAP))));
  const [cellWidth, cellHeight] = [width + GAP, height + CAPTION + GAP];
  const parts = shots.flatMap(({ state, picture }, index) => {
    const [left, top] = [GAP + (index % columns) * cellWidth, Math.floor(index / columns) * cellHeight];
    return [
      { input: { text: { text: state, rgba: true, dpi: 100 } }, left, top: top + 6 },
      { input: picture, left, top: top + CAPTION },
    ];
  });
  const whole = { width: columns * cellWidth + GAP, height: Math.ceil(shots.length / columns) * cellHeight };
  await sharp({ create: { ...whole, channels: 3, background: '#C9CED6' } })
    .composite(parts)
    .toFile(file);
}
