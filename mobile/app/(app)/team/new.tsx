export { OrganizationForm as default } from '../../../src/components/team/organization-form';
