export { inspect, render } from './document';
