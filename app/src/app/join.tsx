export { JoinScreen as default } from '../features/welcome/JoinScreen';
