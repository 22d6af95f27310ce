// Selects the part of a widget snapshot that a widget displays on a date.

/**
 * Returns { isRtl, palettes } with the `day` for `date`, or with `notice` when the snapshot has no
 * such day. `palettes` maps the system's colour scheme, 'light' or 'dark', to the palette to draw.
 */
export function selectWidgetContent(snapshot, date) {
  const { isRtl, appearance, notice } = snapshot;
  const day = snapshot.days.find((candidate) => candidate.date === date);
  const palettes =
    appearance === 'system'
      ? snapshot.palettes
      : { light: snapshot.palettes[appearance], dark: snapshot.palettes[appearance] };
  return day ? { isRtl, palettes, day } : { isRtl, palettes, notice };
}
