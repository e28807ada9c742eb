import { ProgramForm } from '../../../src/components/programs/program-form';

export default function NewProgramScreen() {
  return <ProgramForm />;
}
