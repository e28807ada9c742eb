import { DogForm } from '../../../../src/components/dogs/dog-form';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(DogForm);
