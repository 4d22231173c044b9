/** React Native's sizes are pixels in a browser, so the browser's text size setting is applied here. */
export const TEXT_ZOOM: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
