export { JoinForm as default } from '../../src/components/team/join-form';
