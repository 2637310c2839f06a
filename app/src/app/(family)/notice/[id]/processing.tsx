export { ProcessingScreen as default } from '../../../../features/queue/ProcessingScreen';
