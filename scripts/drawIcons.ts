import sharp, { type Sharp } from 'sharp';
import { tones } from '../src/theme/tokens';

const mark = (size: number): Sharp => sharp('assets/icon.svg').resize(size, size);
const onBlue = (size: number): Sharp => mark(size).flatten({ background: tones.action.solid });

// Android masks an adaptive icon down to its middle two thirds.
const margin = { top: 112, bottom: 112, left: 112, right: 112, background: 'transparent' };

void onBlue(1024).toFile('assets/icon.png');
void onBlue(48).toFile('assets/favicon.png');
void mark(800).extend(margin).toFile('assets/mark.png');
