// Overrides of react-native-web's atomic text rules.
import { typography } from '../../src/constants/theme';

const MIRRORED_ALIGNMENTS = { left: 'right', right: 'left' };
const overrideElement = document.createElement('style');

// On a phone, textAlign 'left' and 'right' mean start and end in a Text. In a browser they are physical.
function mirrorAlignment({ selectorText, style }) {
  const alignment = MIRRORED_ALIGNMENTS[style.textAlign];
  return alignment
    ? `html[dir='rtl'] ${selectorText}:not(input, [lang='en'] *) { text-align: ${alignment}; }`
    : '';
}

// A browser has no system text size, so the sizes of `typography` are multiplied instead.
function scaleText({ selectorText, style }, fontScale) {
  const declarations = Object.values(typography).flatMap(({ fontSize, lineHeight, maxScale }) => {
    const scale = Math.min(fontScale, maxScale);
    if (style.fontSize === `${fontSize}px` && style.length === 1)
      return `font-size: ${fontSize * scale}px;`;
    if (style.lineHeight === `${lineHeight}px`) return `line-height: ${lineHeight * scale}px;`;
    return [];
  });
  return declarations.length > 0 ? `html ${selectorText} { ${declarations[0]} }` : '';
}

export function overrideTextRules(fontScale) {
  const { cssRules } = document.getElementById('react-native-stylesheet').sheet;
  overrideElement.textContent = [...cssRules]
    .filter((rule) => rule.selectorText?.startsWith('.r-'))
    .map((rule) => mirrorAlignment(rule) + scaleText(rule, fontScale))
    .join('');
  document.head.append(overrideElement);
}
