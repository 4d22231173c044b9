/** In a browser, expo-localization also works out number and currency formats, which takes a twentieth of the start. */
export function deviceLanguageTag(): string {
  return navigator.language;
}
