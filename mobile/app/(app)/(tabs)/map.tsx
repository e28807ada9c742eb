import { MapHome } from '../../../src/components/planner/map-home';

export default function MapScreen() {
  return <MapHome />;
}
