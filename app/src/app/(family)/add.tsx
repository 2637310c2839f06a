export { AddSheet as default } from '../../features/add/AddSheet';
