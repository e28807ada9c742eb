import { QualificationsScreen } from '../../../../src/components/dog-record/qualifications-screen';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(QualificationsScreen);
