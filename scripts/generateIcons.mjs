// Renders the app icons, adaptive layers, splash and notification images into assets/icons/.
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/icons';
const GRADIENTS = JSON.parse(await readFile('src/constants/iconGradients.json'));
const { starPath, trackPath, sun } = JSON.parse(await readFile('src/constants/brandMark.json'));

function drawMark({ scale, color }) {
  return `<mask id="mark" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <path d="${starPath}" fill="white" stroke="white" stroke-width="5" stroke-linejoin="round"/>
      <path d="${trackPath}"/><circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}"/>
    </mask>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <rect width="100" height="100" fill="${color}" mask="url(#mark)"/>
    </g>`;
}

function drawBackground([startColor, endColor]) {
  return `<linearGradient id="fill" x2="0.6" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#fill)"/>
    <path d="${starPath}" fill="white" opacity="0.1"/>`;
}

function renderSvg(content, size = 1024) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

function writePng(name, image) {
  return image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [iconColor, gradient] of Object.entries(GRADIENTS)) {
  const background = drawBackground(gradient);
  // App Store Connect rejects icons with an alpha channel.
  await writePng(
    iconColor,
    renderSvg(background + drawMark({ scale: 0.72, color: 'white' })).removeAlpha(),
  );
  await writePng(`${iconColor}-background`, renderSvg(background, 432));
}
await writePng('foreground', renderSvg(drawMark({ scale: 0.52, color: 'white' })));
await writePng('monochrome', renderSvg(drawMark({ scale: 0.52, color: 'black' })));
await writePng('splash', renderSvg(drawMark({ scale: 0.9, color: '#2FD980' })));
await writePng('notification', renderSvg(drawMark({ scale: 0.95, color: 'white' }), 96));
await renderSvg(drawMark({ scale: 0.95, color: '#2FD980' }), 64)
  .png()
  .toFile('dev/public/favicon.ico');
