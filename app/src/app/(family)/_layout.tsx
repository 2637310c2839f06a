export { FamilyLayout as default } from '../../features/shell/FamilyLayout';
