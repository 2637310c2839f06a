import sharp from 'sharp';

/** A slip of a line or two, which the OCR reads in a moment. With no lines it is a blank sheet. */
export async function slip(name, ...lines) {
  const text = lines.map(
    (line, at) => `<text x="40" y="${90 + 70 * at}" font-size="32" font-family="sans-serif">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="260"><rect width="640" height="260" fill="white"/>${text.join('')}</svg>`;
  return { name: `${name}.png`, mimeType: 'image/png', buffer: await sharp(Buffer.from(svg)).png().toBuffer() };
}
