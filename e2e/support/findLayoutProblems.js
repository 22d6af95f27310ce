// Runs in the page. Lists untranslated keys, unlabelled controls and text that overflows sideways.

export function findLayoutProblems() {
  const KEY_PATTERN = /\b[a-z][a-zA-Z]+\.[a-z][a-zA-Z]+(\.[\w-]+)*\b|\{\{|\bundefined\b|\bNaN\b/;
  const CONTROL_SELECTOR =
    'input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';
  const problems = [];

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  for (const element of document.querySelectorAll('body *')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const label = element.getAttribute('aria-label') ?? '';
    const text = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.textContent)
      .join('');

    if (KEY_PATTERN.test(`${text} ${label}`)) problems.push(`Untranslated: ${text} ${label}`);
    if (element.matches(CONTROL_SELECTOR) && !label) {
      problems.push(`Unlabelled control: ${element.outerHTML.slice(0, 160)}`);
    }
    if (text && !isInHorizontalScroller(element)) {
      const { left, right } = element.getBoundingClientRect();
      const isClipped = element.scrollWidth > element.clientWidth + 1;
      if (isClipped || left < -1 || right > window.innerWidth + 1)
        problems.push(`Overflow: ${text}`);
    }
  }
  return problems;
}
