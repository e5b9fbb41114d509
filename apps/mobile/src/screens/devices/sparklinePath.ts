/** Returns an SVG path that fills `width` by `height`, less `inset`. A null breaks the line, and a lone value is a dot. */
export function buildSparklinePath(
  values: readonly (number | null)[],
  width: number,
  height: number,
  inset: number,
): string {
  const knownValues = values.filter((value) => value !== null);
  const min = Math.min(...knownValues);
  const range = Math.max(...knownValues) - min;
  const commands = values.map((value, index) => {
    if (value === null) {
      return '';
    }
    const x = inset + (index / (values.length - 1)) * (width - 2 * inset);
    const y = height - inset - (range ? (value - min) / range : 0.5) * (height - 2 * inset);
    const point = `${x.toFixed(1)},${y.toFixed(1)}`;
    return (values[index - 1] ?? null) === null ? `M${point}h0.01` : `L${point}`;
  });
  return commands.join('');
}
