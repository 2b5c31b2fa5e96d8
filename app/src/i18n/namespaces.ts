export { aiGate } from './strings/ai-gate';
export { errors } from './strings/errors';
export { general } from './strings/general';
export { library } from './strings/library';
export { pdfTools } from './strings/pdf-tools';
export { settings } from './strings/settings';
export { subscription } from './strings/subscription';
export { viewer } from './strings/viewer';
