// The name of a custom workout. Its length is counted in code points, so an emoji counts once.

export const MAX_NAME_LENGTH = 40;

/** Appends `suffix` after a space, and shortens `name` as far as MAX_NAME_LENGTH requires. */
export function appendNameSuffix(name, suffix) {
  const baseName = [...name].slice(0, MAX_NAME_LENGTH - suffix.length - 1).join('');
  return `${baseName.trimEnd()} ${suffix}`;
}
