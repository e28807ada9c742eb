import { LogbookScreen } from '../../../../src/components/logbook/logbook-screen';
import { dogRoute } from '../../../../src/components/dogs/dog-route';

export default dogRoute(LogbookScreen);
