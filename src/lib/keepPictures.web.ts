const kept: HTMLImageElement[] = [];

/** A browser shows a picture without the network for as long as the page holds on to it. */
export async function keepPictures(pictures: unknown[]): Promise<void> {
  for (const { uri } of pictures as { uri: string }[]) {
    const image = new Image();
    kept.push(image);
    await new Promise((settle) => Object.assign(image, { onload: settle, onerror: settle, src: uri }));
  }
}
