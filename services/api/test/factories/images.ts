import sharp from 'sharp';

export function createLogo() {
  return sharp({ create: { width: 200, height: 200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}
