import { DogForm } from '../../../../src/components/dogs/dog-form';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function EditDogScreen() {
  return (
    <RouteRecord type="dog" parent="/dogs">
      {(dog) => <DogForm dog={dog} />}
    </RouteRecord>
  );
}
