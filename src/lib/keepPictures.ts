/** On a phone the pictures are part of the installed app. */
export async function keepPictures(_pictures: unknown[]): Promise<void> {}
