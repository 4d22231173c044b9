import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { RENDERING } from './pictures';

const FONT = require.resolve('@expo-google-fonts/nanum-gothic/800ExtraBold/NanumGothic_800ExtraBold.ttf');

async function renderDrawing(svg: string): Promise<Buffer> {
  const { pixels, width, height } = await renderAsync(svg, {
    background: 'white',
    fitTo: { mode: 'width', value: RENDERING.width },
    font: { fontFiles: [FONT], loadSystemFonts: false, defaultFontFamily: 'NanumGothic' },
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ palette: true, quality: RENDERING.paletteQuality, dither: 0, compressionLevel: 9 })
    .toBuffer();
}

export function renderPicture(file: string, source: Buffer): Promise<Buffer> {
  if (file.endsWith('.svg')) return renderDrawing(source.toString());
  const { width, height, jpegQuality } = RENDERING;
  const image = sharp(source).autoOrient().resize({ width, height, fit: 'inside', withoutEnlargement: true });
  return (file.endsWith('.png') ? image.png({ palette: true }) : image.jpeg({ quality: jpegQuality })).toBuffer();
}
