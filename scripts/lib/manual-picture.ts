import sharp from 'sharp';

const [GAP, FOOT, RADIUS] = [20, 40, 24];
const CREDIT =
  '<span foreground="#323232">Invented people, restaurants and orders. Map © OpenStreetMap contributors.</span>';

/** Sets screenshots of one size side by side, over the credit, as docs/images/NAME.webp. */
export async function savePicture(name: string, shots: Buffer[]): Promise<void> {
  const { width, height } = await sharp(shots[0]).metadata();
  const corners = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${RADIUS}"/></svg>`,
  );
  const screens = await Promise.all(
    shots.map(async (shot, index) => ({
      input: await sharp(shot)
        .composite([{ input: corners, blend: 'dest-in' }])
        .png()
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const credit = {
    input: { text: { text: CREDIT, font: 'Roboto 15', rgba: true } },
    left: GAP,
    top: GAP + height + 13,
  };
  const size = { width: shots.length * (width + GAP) + GAP, height: GAP + height + FOOT };
  await sharp({ create: { ...size, channels: 3, background: '#D5D9E0' } })
    .composite([...screens, credit])
    .webp({ quality: 78, effort: 6, smartSubsample: true })
    .toFile(`docs/images/${name}.webp`);
}
