export { DoneScreen as default } from '../../features/home/DoneScreen';
