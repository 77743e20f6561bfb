import sharp from 'sharp';

const GAP = 40;

/** Sets pictures of one size side by side, with rounded corners, on a transparent ground. */
export async function writeStrip(file: string, pictures: Buffer[], cornerRadius: number): Promise<void> {
  const { width, height } = await sharp(pictures[0]).metadata();
  const frame = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${cornerRadius}" ${paint}/></svg>`,
    );
  const framed = (picture: Buffer) =>
    sharp(picture)
      .composite([
        { input: frame('fill="black"'), blend: 'dest-in' },
        { input: frame('fill="none" stroke="#8888" stroke-width="4"') },
      ])
      .toBuffer();

  const placed = pictures.map(async (picture, index) => ({
    input: await framed(picture),
    left: index * (width + GAP),
    top: 0,
  }));
  await sharp({
    create: { width: pictures.length * (width + GAP) - GAP, height, channels: 4, background: '#0000' },
  })
    .composite(await Promise.all(placed))
    .webp({ quality: 75 })
    .toFile(file);
  console.log(`Wrote ${file}`);
}
