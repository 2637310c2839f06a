export { redirectSystemPath } from '../platform/share-intent';
