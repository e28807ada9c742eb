import { QualificationsScreen } from '../../src/components/dog-record/qualifications-screen';

export default function MyQualificationsScreen() {
  return <QualificationsScreen dog={null} />;
}
