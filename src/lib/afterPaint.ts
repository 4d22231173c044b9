/** Resolves once the next frame has been drawn, so that work which follows holds up neither it nor a waiting tap. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
