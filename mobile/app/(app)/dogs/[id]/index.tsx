import { DogDetail } from '../../../../src/components/dogs/dog-detail';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function DogScreen() {
  return (
    <RouteRecord type="dog" parent="/dogs">
      {(dog) => <DogDetail dog={dog} />}
    </RouteRecord>
  );
}
