import type { RecordReader } from '../definition';
import { toUser } from '../grants';
import { dog } from '../personal/dog';

type OfDog = { dogId: string | null };

export async function dogOwner({ dogId }: OfDog, records: RecordReader) {
  const subject = await records.get('dog', dogId);
  return subject ? [toUser(subject.ownerUserId)] : [];
}

export async function dogReaders({ dogId }: OfDog, records: RecordReader) {
  const subject = await records.get('dog', dogId);
  return subject ? dog.readers(subject, records) : [];
}
