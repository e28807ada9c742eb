// Who may do what, as the product promises it. Where it promises nothing (duty planners, alert receipts and
// the finer mission rights), a row records today's rule and only guards against change.
//
// A row is about one record, `fields(id of its author)`:
//   read, change, delete   who may do so to the author's record; `delete` is as `change` unless given
//   make                   who may make one, in their own name where it carries a name
//   makeForAuthor          who else may make one in the author's name
//   edit                   the change that is tried
//   standing               the record is part of the world, so making it is not tried
//   module, withoutModule  with that module off, no rights are left but those in `withoutModule`
//   beside                 a second record, which links to this one
import { alertRows, missionRows } from './operations-rows';
import { personalRows, personalProgramRows } from './personal-rows';
import { organizationRows, trainingRows, rosterRows, equipmentRows } from './team-rows';

const PARTS = [
  personalRows,
  personalProgramRows,
  organizationRows,
  trainingRows,
  rosterRows,
  equipmentRows,
  alertRows,
  missionRows,
];

export const accessTable = (ids) => PARTS.flatMap((part) => part(ids));
