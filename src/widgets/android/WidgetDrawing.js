// Displays `markup` from drawings.js. By default the drawing is a 100-unit square.
import { SvgWidget } from 'react-native-android-widget';

export default function WidgetDrawing({
  canvas,
  markup,
  width,
  height = width,
  viewBox = '0 0 100 100',
}) {
  // AndroidSVG takes the aspect ratio from the width and height attributes.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;

  return (
    <SvgWidget svg={svg} style={{ width: width * canvas.scale, height: height * canvas.scale }} />
  );
}
