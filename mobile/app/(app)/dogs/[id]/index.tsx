import { DogDetail } from '../../../../src/components/dogs/dog-detail';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(DogDetail);
