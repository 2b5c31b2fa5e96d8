export { convert } from './convert';
export { inspect, render } from './document';
export { merge, protect, shrink, split, watermark } from './pdf-tools';
export { detectPage, scan } from './scan';
export { check } from './check';
export { slides } from './slides';
export { replaceText } from './word';
export { recalculate, setCells } from './sheet';
export { translate } from './translate';
