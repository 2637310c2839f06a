export { FeedsScreen as default } from '../../../features/settings/FeedsScreen';
