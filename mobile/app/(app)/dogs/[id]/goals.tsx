import { GoalsScreen } from '../../../../src/components/dog-record/goals-screen';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(GoalsScreen);
