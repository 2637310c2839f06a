export { LinkScreen as default } from '../features/welcome/LinkScreen';
