import { VaccinationsScreen } from '../../../../src/components/dog-record/vaccinations-screen';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(VaccinationsScreen);
