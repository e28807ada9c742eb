import { DogForm } from '../../../src/components/dogs/dog-form';

export default function NewDogScreen() {
  return <DogForm />;
}
