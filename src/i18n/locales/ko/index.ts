import type { en } from '../en';
import common from './common.json';
import exam from './exam.json';
import home from './home.json';
import settings from './settings.json';
import statistics from './statistics.json';
import study from './study.json';

export const ko: typeof en = { ...common, ...exam, ...home, ...settings, ...statistics, ...study };
