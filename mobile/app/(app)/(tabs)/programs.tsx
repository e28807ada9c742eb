export { ProgramList as default } from '../../../src/components/programs/program-list';
