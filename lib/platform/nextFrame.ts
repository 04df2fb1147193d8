/** Resolves once the screen has been drawn, so that a busy state shows before long work blocks it. */
export function afterNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
