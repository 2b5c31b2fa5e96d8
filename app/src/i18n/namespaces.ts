export { errors } from './strings/errors';
export { general } from './strings/general';
export { library } from './strings/library';
export { viewer } from './strings/viewer';
