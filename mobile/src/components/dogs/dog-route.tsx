import type { ComponentType } from 'react';
import type { Stored } from '../../lib/db/reader';
import { RouteRecord } from '../shell/route-record';

/** Makes the route for a screen about the dog in the address. */
export const dogRoute = (DogScreen: ComponentType<{ dog: Stored<'dog'> }>) =>
  function DogRoute() {
    return (
      <RouteRecord type="dog" parent="/dogs">
        {(dog) => <DogScreen dog={dog} />}
      </RouteRecord>
    );
  };
