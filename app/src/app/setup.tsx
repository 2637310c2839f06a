export { SetupScreen as default } from '../features/welcome/SetupScreen';
