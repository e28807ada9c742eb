import { ProgressScreen } from '../../../../src/components/dog-record/progress-screen';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(ProgressScreen);
